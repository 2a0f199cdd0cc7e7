import {refuse} from '../../src/domain/errors';
import type {FilePicker} from '../../src/services/files';
import {withinLimit, type PhotoLibrary} from '../../src/services/photos';

function chooseFiles(
  options: {accept?: string; multiple?: boolean} = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true}, options);
  document.body.append(input);
  return new Promise(resolve => {
    const finish = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const photoLibrary: PhotoLibrary = {
  async pick(_use, limit) {
    const files = await chooseFiles({accept: 'image/*', multiple: limit > 1});
    return withinLimit(files, limit).map(file => URL.createObjectURL(file));
  },
};

export const filePicker: FilePicker = {
  async pick(maxBytes) {
    const [file] = await chooseFiles();
    if (!file) {
      return null;
    }
    if (file.size > maxBytes) {
      refuse({code: 'fileTooLarge', maxBytes});
    }
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      // The file is read in place, so there is no copy to drop.
      release: async () => {},
    };
  },
};
