import type {FileService} from 'services/types';

export const files: FileService = {
  pickJsonFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.json';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? {byteCount: file.size, formPart: file} : null);
      };
      input.click();
    }),
  async saveJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([content], {type: 'application/json'}),
    );
    link.download = fileName;
    link.click();
    return true;
  },
};
