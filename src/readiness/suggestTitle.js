export const suggestTitle = lines =>
  lines
    .filter(({text, box}) => box.y < 0.35 && /[a-z]{3}/i.test(text))
    .sort((a, b) => b.box.h - a.box.h)[0]
    ?.text.slice(0, 120) ?? null;
