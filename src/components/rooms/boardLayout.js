// Lengths are in dp. Those of a tile apply at `scale` 1 and font scale 1.

export const TILE_GAP = 10;
export const TILE_PADDING = 10;

const TILE_WIDTH = 174;
const MIN_TILE_WIDTH = 130;
const TILE_HEIGHT = 106;
const TALL_TILE_HEIGHT = 132;
const TIMER_WIDTH = 80;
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

/** Returns the tile width at which a name of `nameLength` characters fits beside the timer. */
const getNameRowWidth = (nameLength) => {
  const nameWidth = Math.min(nameLength, MAX_NAME_LENGTH) * CHARACTER_WIDTH * MIN_NAME_FONT_SIZE;
  return Math.round(nameWidth) + TIMER_WIDTH + 2 * TILE_PADDING;
};

/** Arranges `roomCount` tiles in an area of `width` by `height`. No request affects it, so no event moves a tile. */
export const getBoardLayout = ({ width, height, fontScale, roomCount, longestNameLength }) => {
  const columnCount = chooseColumnCount(width / fontScale, height / fontScale, roomCount);
  const cellWidth = getCellLength(width, columnCount);
  const cellHeight = getCellLength(height, Math.ceil(roomCount / columnCount));

  const nameRowWidth = getNameRowWidth(longestNameLength);
  const hasTimerRow = nameRowWidth * fontScale > cellWidth;
  const baseWidth = hasTimerRow ? TILE_WIDTH : Math.max(TILE_WIDTH, nameRowWidth);
  const baseHeight = hasTimerRow ? TALL_TILE_HEIGHT : TILE_HEIGHT;
  const scale = clamp(Math.min(cellWidth / baseWidth, cellHeight / baseHeight) / fontScale, 1, MAX_SCALE);
  return { columnCount, cellWidth, cellHeight, fontScale, scale };
};

/**
 * Sizes the tiles of one row of a board from `getBoardLayout`. `hasTimerRow` is true when the row's longest name
 * leaves no space for the timer beside it.
 */
export const getRowLayout = ({ cellWidth, cellHeight, fontScale, scale }, longestNameLength) => {
  const textScale = scale * fontScale;
  const unscaledWidth = Math.round(cellWidth / textScale);
  const hasTimerRow = getNameRowWidth(longestNameLength) > unscaledWidth;
  const minHeight = hasTimerRow ? TALL_TILE_HEIGHT : TILE_HEIGHT;
  return {
    scale,
    hasTimerRow,
    tileWidth: cellWidth,
    tileHeight: Math.floor(clamp(cellHeight, minHeight * textScale, TALL_TILE_HEIGHT * textScale)),
    nameWidth: unscaledWidth - 2 * TILE_PADDING - (hasTimerRow ? 0 : TIMER_WIDTH),
  };
};

/** Returns the `text` and the unscaled `fontSize` with which the name of `room` fits `nameWidth`. */
export const fitRoomName = (room, nameWidth) => {
  const getFittingSize = (text) => Math.round(nameWidth / (text.length * CHARACTER_WIDTH));
  const text = getFittingSize(room.name) >= MIN_NAME_FONT_SIZE ? room.name : room.shortName;
  return { text, fontSize: clamp(getFittingSize(text), MIN_NAME_FONT_SIZE, NAME_FONT_SIZE) };
};
