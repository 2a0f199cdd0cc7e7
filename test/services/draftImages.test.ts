import {createDraftImages} from '../../src/services/draftImages';
import {sweepImages} from '../../src/services/releaseImages';
import {setUpBooth} from '../support/booth';
import {itemDraft} from '../support/builders';
import {createMemoryImages} from '../support/memoryImages';
import {createMemoryStore} from '../support/memoryStore';

async function openForm() {
  const services = {store: createMemoryStore(), images: createMemoryImages()};
  const {name: old} = await services.images.saveFromUri('old.jpg', 'item');
  const booth = await setUpBooth(services.store, [
    itemDraft('book', {image: old}),
  ]);
  return {
    ...services,
    booth,
    old,
    draft: createDraftImages(services, 'item', old),
  };
}

test('a form left while a photo is being copied leaves only the old one', async () => {
  const {images, draft, old} = await openForm();
  await Promise.all([draft.keep('a.jpg'), draft.close()]);
  expect(await images.list()).toEqual([old]);
  await draft.keep('late.jpg');
  expect(await images.list()).toEqual([old]);
});

test('a save that ends after its form has gone keeps the new photo and drops the old', async () => {
  const {images, booth, draft} = await openForm();
  const {name} = await draft.keep('a.jpg');
  const saving = draft.save(async () => {
    await new Promise(resolve => setTimeout(resolve, 10));
    await booth.edit('book', {image: name});
  });
  await Promise.all([draft.close(), saving]);
  expect(await images.list()).toEqual([name]);
});

test('the next start clears a file that a kill left without a row', async () => {
  const {store, images, draft, old} = await openForm();
  await draft.keep('a.jpg');
  await sweepImages({store, images});
  expect(await images.list()).toEqual([old]);
});
