const naturalCollator = new Intl.Collator("en", { numeric: true, sensitivity: "base" });

/** Sorts "Room 2" before "Room 10". */
export const sortNaturally = (items, key) =>
  [...items].sort((left, right) => naturalCollator.compare(left[key], right[key]));

export const countCodePoints = (text) => [...text].length;

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;
