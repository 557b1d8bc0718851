export default 'SvgFile';
