import { omitArchived } from "../../domain/directory";

/** Splits rooms, groups or signals into the list section `title` and the section "Archived". */
export const createCatalogSections = (items, { title, ...sectionFields }) => [
  { ...sectionFields, key: "current", title, data: omitArchived(items) },
  { ...sectionFields, key: "archived", title: "Archived", data: items.filter(({ archived }) => archived) },
];
