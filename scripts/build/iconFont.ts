import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

const SOURCE_FOLDERS = ['components', 'navigation', 'screens'];

async function filesUnder(folder: string, pattern: RegExp): Promise<string[]> {
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => join(folder, name));
}

/** Keeps the icons whose names stand quoted in the app's source, which is a twentieth of the font. */
export async function trimIconFont(appDir: string, outDir: string): Promise<void> {
  const sources = await Promise.all(
    SOURCE_FOLDERS.map((name) => filesUnder(join(appDir, name), /\.tsx?$/)),
  );
  const source = (await Promise.all(sources.flat().map((file) => readFile(file, 'utf8')))).join();
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const used = Object.entries(glyphs).filter(([name]) => quoted.has(name));

  for (const font of await filesUnder(outDir, /Ionicons\.\w+\.ttf$/)) {
    const trimmed = await subsetFont(
      await readFile(font),
      String.fromCodePoint(...used.map(([, code]) => code)),
    );
    // Browsers keep a hashed file for good, so other icons need another name.
    const name = `Ionicons.${createHash('md5').update(trimmed).digest('hex')}.ttf`;
    await rm(font);
    await writeFile(join(dirname(font), name), trimmed);
    for (const bundle of await filesUnder(outDir, /\.js$/)) {
      await writeFile(bundle, (await readFile(bundle, 'utf8')).replaceAll(basename(font), name));
    }
  }
}
