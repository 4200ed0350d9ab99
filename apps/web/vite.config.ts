import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Higher qualities take several seconds for the console's chunks.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } };

/** Writes a `.br` and a `.gz` file beside each script and style sheet, which the server prefers. */
function compressAssets(): Plugin {
  return {
    name: 'compress-assets',
    async writeBundle({ dir: outputDirectory = '' }, bundle) {
      const files = Object.values(bundle).filter(({ fileName }) => /\.(js|css)$/.test(fileName));
      for (const file of files) {
        const content = file.type === 'chunk' ? file.code : file.source;
        const filePath = path.join(outputDirectory, file.fileName);
        await writeFile(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
        await writeFile(`${filePath}.gz`, gzipSync(content));
      }
    },
  };
}

export default defineConfig({
  plugins: [react(), compressAssets()],
  build: {
    chunkSizeWarningLimit: 1000,
    rolldownOptions: { input: ['console.html', 'index.html'] },
  },
});
