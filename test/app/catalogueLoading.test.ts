import {listGroups} from '../../src/model/collection/groups';
import {launchApp} from '../launchApp';

const readGroupIds = new Set<string>();

// On the phone, the first read of a file's `dhikrs` evaluates that file.
for (const {id} of listGroups()) {
  const file = require(`../../src/assets/catalogue/dhikrs/${id}.json`);
  const {dhikrs} = file;
  Object.defineProperty(file, 'dhikrs', {
    get: () => {
      readGroupIds.add(id);
      return dhikrs;
    },
  });
}

it('loads a group only when one of its dhikrs is needed', async () => {
  const app = await launchApp();
  expect([...readGroupIds]).toEqual([]);

  await app.openLink('dhakir://counter/talbiya');

  expect([...readGroupIds]).toEqual(['hajj-and-umra']);
});
