// Lengths are in dp. Those of a tile apply at `scale` 1 and font scale 1.

export const TILE_GAP = 10;
export const TILE_PADDING = 10;

const TILE_WIDTH = 174;
const MIN_TILE_WIDTH = 130;
const TILE_HEIGHT = 106;
const TIMER_ROW_HEIGHT = 26;
const TIMER_WIDTH = 84;
const MAX_SCALE = 2.4;

const NAME_FONT_SIZE = 20;
const MIN_NAME_FONT_SIZE = 15;
/** A longer name is truncated; its `shortName` stays distinct. */
const MAX_NAME_LENGTH = 14;
/** The average width of a bold character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.55;

const clamp = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

const getCellLength = (length, cellCount) => (length + TILE_GAP) / cellCount - TILE_GAP;

const countCells = (length, cellLength) => Math.floor((length + TILE_GAP) / (cellLength + TILE_GAP));

/** Returns the count that gives the largest tiles that fit, or the highest count if the board has to scroll. */
const chooseColumnCount = (width, height, roomCount) => {
  const minCount = clamp(countCells(width, MIN_TILE_WIDTH), 1, 2);
  const maxCount = Math.max(minCount, countCells(width, TILE_WIDTH));
  let best = { columnCount: maxCount, scale: 1 };
  for (let columnCount = minCount; columnCount <= maxCount; columnCount += 1) {
    const scale = Math.min(
      getCellLength(width, columnCount) / TILE_WIDTH,
      getCellLength(height, Math.ceil(roomCount / columnCount)) / TILE_HEIGHT,
    );
    if (scale > best.scale) best = { columnCount, scale };
  }
  return best.columnCount;
};

/**
 * Sizes `roomCount` tiles for an area of `width` by `height`. The result does not depend on any request, so no
 * event moves a tile. `hasTimerRow` is true when the longest name leaves no space for the timer beside it.
 */
export const getBoardLayout = ({ width, height, fontScale, roomCount, longestNameLength }) => {
  const columnCount = chooseColumnCount(width / fontScale, height / fontScale, roomCount);
  const tileWidth = getCellLength(width, columnCount);
  const availableWidth = tileWidth / fontScale;
  const availableHeight = getCellLength(height, Math.ceil(roomCount / columnCount)) / fontScale;

  const nameLength = Math.min(MAX_NAME_LENGTH, longestNameLength);
  const nameRowWidth = nameLength * CHARACTER_WIDTH * MIN_NAME_FONT_SIZE + TIMER_WIDTH + 2 * TILE_PADDING;
  const hasTimerRow = nameRowWidth > availableWidth;
  const baseWidth = hasTimerRow ? TILE_WIDTH : Math.max(TILE_WIDTH, nameRowWidth);
  const baseHeight = hasTimerRow ? TILE_HEIGHT + TIMER_ROW_HEIGHT : TILE_HEIGHT;
  const scale = clamp(Math.min(availableWidth / baseWidth, availableHeight / baseHeight), 1, MAX_SCALE);

  return {
    columnCount,
    scale,
    hasTimerRow,
    tileWidth,
    tileHeight: Math.floor(baseHeight * scale * fontScale),
    nameWidth: availableWidth / scale - 2 * TILE_PADDING - (hasTimerRow ? 0 : TIMER_WIDTH),
  };
};

/** Returns the `text` and the unscaled `fontSize` with which the name of `room` fits `nameWidth`. */
export const fitRoomName = (room, nameWidth) => {
  const getFittingSize = (text) => Math.round(nameWidth / (text.length * CHARACTER_WIDTH));
  const text = getFittingSize(room.name) >= MIN_NAME_FONT_SIZE ? room.name : room.shortName;
  return { text, fontSize: clamp(getFittingSize(text), MIN_NAME_FONT_SIZE, NAME_FONT_SIZE) };
};
