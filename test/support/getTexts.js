export const getTexts = (textElements) => textElements.map(({ props }) => props.children);
