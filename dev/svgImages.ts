// SVG images for the sample photos and the browser's simulated camera.
export const IMAGE_SIZE = { width: 960, height: 1280 };

// prettier-ignore
const PRODUCT_COLORS = ['#D9482B', '#F2A81D', '#2E8B57', '#2563A8', '#8A3FA0', '#E8702A', '#1B9AAA', '#B8324F'];
const SHELF_Y_COORDINATES = [330, 610, 890, 1170];

function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function createSvg(...shapes: string[]): string {
  const { width, height } = IMAGE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${shapes.join('')}</svg>`;
}

/** Draws a bottle, a carton or two tins, 64 px wide, with the bottom edge at `shelfY`. */
function drawProduct(productIndex: number, x: number, shelfY: number): string {
  const color = PRODUCT_COLORS[productIndex % PRODUCT_COLORS.length] ?? '';
  const drawLabel = (y: number): string =>
    `${drawRect(x, y, 64, 44, '#FFF8EC')}<circle cx="${x + 32}" cy="${y + 22}" r="13" fill="${color}"/>`;
  const drawBody = (y: number, height: number, radius: number): string =>
    drawRect(x, y, 64, height, color, radius) +
    drawLabel(y + height / 2 - 22) +
    drawRect(x + 7, y + 8, 7, height - 16, '#FFFFFF40', 3);

  if (productIndex % 3 === 0)
    return (
      drawRect(x + 20, shelfY - 200, 24, 60, color, 6) +
      drawRect(x + 18, shelfY - 212, 28, 16, '#F5F5F4', 3) +
      drawBody(shelfY - 156, 156, 18)
    );
  if (productIndex % 3 === 1) return drawBody(shelfY - 180, 180, 3);
  return drawBody(shelfY - 76, 76, 8) + drawBody(shelfY - 154, 76, 8);
}

/** Draws a shop's shelves. Each `variant` has a different product arrangement. */
export function drawShelves(variant: number): string {
  const shelves = SHELF_Y_COORDINATES.flatMap((shelfY, row) => {
    const productGroups = [0, 1, 2, 3].map((column) => {
      const productIndex = variant * 7 + row * 5 + column * (variant + 1) + column * column * 3;
      const x = 44 + column * 222;
      const isLowStock = (productIndex + column) % 5 === 0;
      const offsets = isLowStock ? [0] : [0, 69, 138];
      const priceTag =
        drawRect(x + 66, shelfY + 5, 70, 24, '#FDE047', 2) +
        drawRect(x + 78, shelfY + 13, 46, 8, '#44403C');
      return (
        offsets.map((offset) => drawProduct(productIndex, x + offset, shelfY)).join('') + priceTag
      );
    });
    return [
      drawRect(0, shelfY, 960, 34, '#FAFAF9'),
      drawRect(0, shelfY + 34, 960, 26, '#00000022'),
      ...productGroups,
    ];
  });
  return createSvg(
    drawRect(0, 0, 960, 1280, '#DDD3C4'),
    ...shelves,
    drawRect(0, 0, 24, 1280, '#A8A29E'),
    drawRect(936, 0, 24, 1280, '#A8A29E'),
  );
}

/** Draws a rep in front of a shop's awning. */
export function drawSelfie(): string {
  const awning = [0, 1, 2, 3, 4, 5, 6, 7].map((stripe) =>
    drawRect(stripe * 120, -60, 120, 290, stripe % 2 ? '#FFF8EC' : '#2E8B57', 60),
  );
  return createSvg(
    drawRect(0, 0, 960, 1280, '#EADBC3'),
    drawRect(60, 320, 840, 620, '#B9D4DC', 12),
    ...awning,
    '<ellipse cx="480" cy="1300" rx="400" ry="390" fill="#EA7600"/>',
    drawRect(410, 780, 140, 210, '#B97F55', 70),
    '<ellipse cx="480" cy="590" rx="215" ry="235" fill="#2B211C"/>',
    '<ellipse cx="480" cy="650" rx="175" ry="210" fill="#CE9468"/>',
    '<path d="M295 600Q310 400 490 410Q660 420 665 600Q560 560 500 480Q430 570 295 600" fill="#2B211C"/>',
    '<circle cx="412" cy="650" r="15" fill="#2B211C"/><circle cx="548" cy="650" r="15" fill="#2B211C"/>',
    '<path d="M410 745Q480 825 550 745Z" fill="#FFF8EC"/>',
  );
}
