import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  {ignores: ['dist']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,migrations,dev,benchmarks}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'error',
    },
  },
  {
    files: ['{src,migrations}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['**/dev/**', '**/test/**', '**/benchmarks/**']},
      ],
    },
  },
);
