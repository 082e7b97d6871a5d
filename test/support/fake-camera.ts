import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const WHITE_LUMA = 255;
const NEUTRAL_CHROMA = 128;

// Without its binary, the library would download it.
prepareZXingModule({
  overrides: {
    wasmBinary: await readFile(new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm'))),
  },
});

/** Stretches `symbol`, which has one byte for each module, over a square in the middle of the frame. */
function drawLumaPlane({ data, width, height }) {
  const size = width * Math.floor((FRAME_HEIGHT * 0.8) / width);
  const left = Math.floor((FRAME_WIDTH - size) / 2);
  const top = Math.floor((FRAME_HEIGHT - size) / 2);
  const plane = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE_LUMA);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const moduleIndex = Math.floor((y * height) / size) * width + Math.floor((x * width) / size);
      plane[(top + y) * FRAME_WIDTH + left + x] = data[moduleIndex];
    }
  }
  return plane;
}

/** Writes a video of one code, and returns the `openApp` options that make it Chromium's camera. */
export async function createFakeCamera(outputDirectory, format, text) {
  const { symbol, error } = await writeBarcode(text, { format });
  if (error) throw new Error(`cannot encode text=${text} as format=${format}: ${error}`);
  const videoPath = path.join(outputDirectory, 'camera.y4m');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(videoPath, [
    `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    drawLumaPlane(symbol),
    Buffer.alloc((FRAME_WIDTH * FRAME_HEIGHT) / 2, NEUTRAL_CHROMA),
  ]);
  return {
    permissions: ['camera'],
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
  };
}
