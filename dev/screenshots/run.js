// Renders each scene of `scenes/` to one picture in `screenshots/`, with its variants side by side.
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { connectToDevBackend } from '../functions/connectToDevBackend.js';
import { PROJECT_DIRECTORY } from '../paths.js';
import { captureScene } from './captureScene.js';
import { DEFAULT_VARIANT_NAMES, VARIANTS } from './variants.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const JOIN_OPTIONS = { shim: 24, background: '#cbd5e1' };

async function loadScenes({ only, scene }) {
  const fileNames = only?.map((name) => `${name}.js`) ?? (await readdir(path.join(import.meta.dirname, 'scenes')));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenes/${fileName}`)));
  return modules.flatMap((module) => module.scenes).filter(({ name }) => !scene || scene.split(',').includes(name));
}

function joinImages(images) {
  return images.length === 1 ? sharp(images[0]) : sharp(images, { join: { ...JOIN_OPTIONS, across: images.length } });
}

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', multiple: true },
    scene: { type: 'string' },
    variants: { type: 'string', default: DEFAULT_VARIANT_NAMES.join(',') },
  },
});
const dependencies = connectToDevBackend();
const executablePath = process.env.CHROMIUM_PATH ?? (await execa('which', ['chromium'])).stdout;
const browser = await chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

for (const scene of await loadScenes(options)) {
  const images = [];
  for (const variantName of options.variants.split(',')) {
    const { image, errors } = await captureScene({ browser, scene, variant: VARIANTS[variantName], dependencies });
    images.push(image);
    for (const error of errors) console.error(`${scene.name} (${variantName}): ${error.message}`);
    if (errors.length > 0) process.exitCode = 1;
  }
  const outputPath = path.join(OUTPUT_DIRECTORY, `${scene.name}.png`);
  await joinImages(images).toFile(outputPath);
  console.log(outputPath);
}
await browser.close();
