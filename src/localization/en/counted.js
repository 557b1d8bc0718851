export default (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
