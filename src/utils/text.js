/** Joins the parts that are present: "NRT01 · Leeds". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Keeps a short phrase on one line. */
export const preventLineBreaks = (text) => text.replaceAll(' ', '\u00A0');

export function getInitials(name) {
  const words = name.split(/\s+/).filter((word) => word && word !== '&');
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}
