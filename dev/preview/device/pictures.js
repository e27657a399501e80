const WIDTH = 1200;
const HEIGHT = 1600;
const HORIZON_Y = 760;

const ROOMS = [
  {
    wall: '#E4DED2',
    floorHue: 28,
    floorSaturation: 42,
    plankWidth: 90,
    plankRows: 3,
  },
  {
    wall: '#CFDCE0',
    floorHue: 210,
    floorSaturation: 6,
    plankWidth: 170,
    plankRows: 1,
  },
  {
    wall: '#D6DCC9',
    floorHue: 36,
    floorSaturation: 30,
    plankWidth: 120,
    plankRows: 2,
  },
];
let photoCount = 0;

function fillRectangle(context, color, ...bounds) {
  context.fillStyle = color;
  context.fillRect(...bounds);
}

function drawWall(context, room) {
  fillRectangle(context, room.wall, 0, 0, WIDTH, HORIZON_Y);
  fillRectangle(context, '#FAFAF7', 0, HORIZON_Y - 46, WIDTH, 46);
  fillRectangle(context, '#FAFAF7', 150, 170, 420, 400);
  fillRectangle(context, '#B5D6EE', 174, 194, 180, 352);
  fillRectangle(context, '#B5D6EE', 366, 194, 180, 352);
  fillRectangle(context, '#FAFAF7', 770, 130, 290, HORIZON_Y - 130);
  fillRectangle(context, '#EDEAE2', 794, 154, 242, HORIZON_Y - 154);
  fillRectangle(context, '#8A8478', 812, 460, 44, 12);
}

// Projects a point of the floor, `row` planks' depths from the wall, onto the picture.
function projectFloorPoint(x, row) {
  const scale = 1 / (1 - row * 0.085);
  return [WIDTH / 2 + x * scale, HORIZON_Y + (scale - 1) * 380];
}

function drawFloor(
  context,
  { floorHue, floorSaturation, plankWidth, plankRows },
) {
  context.strokeStyle = 'rgba(0, 0, 0, 0.22)';
  context.lineWidth = 3;
  for (let column = 0; column * plankWidth < WIDTH; column++) {
    const left = column * plankWidth - WIDTH / 2;
    for (let row = -(column % plankRows); row < 9; row += plankRows) {
      const [far, near] = [Math.max(row, 0), Math.min(row + plankRows, 9)];
      const lightness = 52 + ((column * 7 + far * 3) % 5) * 3;
      context.fillStyle = `hsl(${floorHue} ${floorSaturation}% ${lightness}%)`;
      context.beginPath();
      context.lineTo(...projectFloorPoint(left, far));
      context.lineTo(...projectFloorPoint(left + plankWidth, far));
      context.lineTo(...projectFloorPoint(left + plankWidth, near));
      context.lineTo(...projectFloorPoint(left, near));
      context.closePath();
      context.fill();
      context.stroke();
    }
  }
}

/** Draws a room as a JPEG. Successive calls give different rooms. */
export function drawRoomPhoto() {
  const room = ROOMS[photoCount++ % ROOMS.length];
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  drawWall(context, room);
  drawFloor(context, room);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

const DOCUMENT_LINES = [
  'Kitchen and hall, 168 sq ft',
  'Vinyl plank, 7 in, natural oak',
  'Remove the old sheet vinyl',
  'Quarter round, painted white',
  'Two transition strips',
];

/** Draws a scanned page as a JPEG. */
export function drawDocumentPage() {
  const canvas = new OffscreenCanvas(1275, 1650);
  const context = canvas.getContext('2d');
  fillRectangle(context, '#FCFBF7', 0, 0, canvas.width, canvas.height);
  context.fillStyle = '#22262E';
  context.font = '72px Inter-Bold';
  context.fillText('Flooring selections', 120, 220);
  context.font = '48px Inter-Regular';
  DOCUMENT_LINES.forEach((line, index) => {
    context.fillText(line, 120, 400 + index * 130);
    context.fillRect(120, 440 + index * 130, 1035, 1);
  });
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
