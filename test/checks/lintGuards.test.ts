import {ESLint} from 'eslint';

const eslint = new ESLint();

async function rulesBrokenBy(filePath, code) {
  const [{messages}] = await eslint.lintText(`${code}\n`, {filePath});
  return messages.map(message => message.ruleId);
}

const SCREEN = 'src/screens/Sample.tsx';
const DEVICE = 'services/device/createDeviceServices';

const BREACHES = {
  'import/no-restricted-paths': [
    ['src/domain/sample.ts', "import '../services/settings';"],
    ['src/services/sample.ts', "import '../context/ServicesContext';"],
    ['src/components/Sample.tsx', "import '../navigation/Startup';"],
    ['src/screens/sales/sample.ts', "import '../cashBox/verdict';"],
    [SCREEN, "import '../../dev/delay';"],
    [SCREEN, "import '../../test/setupNative';"],
    [SCREEN, `import '../${DEVICE}';`],
    ['src/services/sample.ts', `import '../${DEVICE}';`],
    ['App.tsx', `import './src/${DEVICE}';`],
  ],
  'import/no-cycle': [
    ['src/domain/limits.ts', "import {qtyOf} from './lines'; qtyOf();"],
  ],
  'import/no-nodejs-modules': [[SCREEN, "import 'node:fs';"]],
  'no-restricted-imports': [
    [SCREEN, "export {Alert} from 'react-native';"],
    [SCREEN, "export {Avatar} from '@rneui/themed';"],
    ['src/domain/sample.ts', "import 'react';"],
  ],
  'no-restricted-globals': [
    [SCREEN, "fetch('/');"],
    [SCREEN, 'document.close();'],
    [SCREEN, 'structuredClone({});'],
  ],
  'no-restricted-properties': [
    [SCREEN, '[].toSorted();'],
    [SCREEN, 'Object.groupBy([], String);'],
    [SCREEN, 'export const fill = StyleSheet.absoluteFillObject;'],
  ],
  'no-restricted-syntax': [
    [SCREEN, "export const web = Platform.OS === 'web';"],
  ],
  '@typescript-eslint/no-explicit-any': [[SCREEN, 'export let loose: any;']],
  '@typescript-eslint/explicit-function-return-type': [
    [SCREEN, 'export function one() { return 1; }'],
  ],
  'react-hooks/exhaustive-deps': [
    [SCREEN, 'function useOnce(run) { useEffect(() => run(), []); }'],
  ],
};

describe.each(Object.entries(BREACHES))('%s', (rule, breaches) => {
  test.each(breaches)('fires in %s on %s', async (file, code) => {
    expect(await rulesBrokenBy(file, code)).toContain(rule);
  });
});

test.each([
  ['index.js', `import './src/${DEVICE}';`],
  [SCREEN, "import '../domain/stock';"],
  ['dev/sample.ts', 'document.close();'],
])('%s may hold %s', async (file, code) => {
  expect(await rulesBrokenBy(file, code)).toEqual([]);
});
