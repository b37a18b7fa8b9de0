// Compresses the output of `npm run screenshots` into docs/screens, and rewrites docs/screens.md.
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { DEFAULT_DISPLAY } from '../browser/support/display';

const OUTPUT_DIRECTORY = 'docs/screens';
const SHEET_SCALE = 0.7;
const OVERVIEW_GAP = 24;
const OVERVIEW_IMAGES = [
  'machines/list.light',
  'status/washing.light',
  'cycle/fail.light',
  'statistics/7-days-with-hint.light',
  'alarms/technician.dark',
];

async function writeOverview() {
  const { width, height } = DEFAULT_DISPLAY.viewport;
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="40"/></svg>`,
  );
  const phones = OVERVIEW_IMAGES.map(async (name, index) => ({
    input: await sharp(`screenshots/${name}.png`)
      .resize(width, height)
      .composite([{ input: cornerMask, blend: 'dest-in' }])
      .toBuffer(),
    left: OVERVIEW_GAP + index * (width + OVERVIEW_GAP),
    top: OVERVIEW_GAP,
  }));
  const size = {
    width: OVERVIEW_GAP + phones.length * (width + OVERVIEW_GAP),
    height: height + 2 * OVERVIEW_GAP,
  };
  await sharp({ create: { ...size, channels: 3, background: '#C9D4DB' } })
    .composite(await Promise.all(phones))
    .webp({ quality: 85 })
    .toFile(`${OUTPUT_DIRECTORY}/overview.webp`);
}

/** Returns the Markdown section of one scenario file. */
async function writeSheets(scenarioName: string) {
  const sheetNames = (await readdir(`screenshots/${scenarioName}`)).filter((name) =>
    name.startsWith('sheet-'),
  );
  const images = sheetNames.map(async (sheetName, index) => {
    const fileName = `${scenarioName}-${index + 1}.webp`;
    const sheet = sharp(`screenshots/${scenarioName}/${sheetName}`);
    const { width } = await sheet.metadata();
    await sheet
      .resize(Math.round(width * SHEET_SCALE))
      .webp({ quality: 55 })
      .toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
    return `![${scenarioName}, sheet ${index + 1}](screens/${fileName})`;
  });
  return [`## ${scenarioName}`, ...(await Promise.all(images))].join('\n\n');
}

const scenarioNames = await readdir('screenshots');
await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY);
await writeOverview();
const introduction = [
  '# Screens',
  'Every state of the app in the browser preview, with simulated data. The rows are light, dark and 320×568.\n' +
    '`npm run screenshots && npm run screenshots:docs` rewrites this page.',
];
const sections = await Promise.all(scenarioNames.map(writeSheets));
await writeFile('docs/screens.md', `${[...introduction, ...sections].join('\n\n')}\n`);
