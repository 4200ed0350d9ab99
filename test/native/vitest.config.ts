import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['test/native/*.test.ts'], hookTimeout: 900_000 } });
