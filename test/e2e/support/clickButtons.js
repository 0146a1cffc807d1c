/** Clicks the buttons `names` in turn. A string must be a button's whole name. */
export const clickButtons = async (page, ...names) => {
  for (const name of names) await page.getByRole("button", { name, exact: true }).click();
};
