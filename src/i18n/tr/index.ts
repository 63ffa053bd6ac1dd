import {about} from './about';
import {backup} from './backup';
import {beads} from './beads';
import {collection} from './collection';
import {common} from './common';
import {counter} from './counter';
import {history} from './history';
import {home} from './home';
import {library} from './library';
import {longTermGoal} from './longTermGoal';
import {reader} from './reader';
import {reminders} from './reminders';
import {sequence} from './sequence';
import {settings} from './settings';
import {sources} from './sources';
import {sync} from './sync';

export const tr = {
  about,
  backup,
  beads,
  collection,
  common,
  counter,
  history,
  home,
  library,
  longTermGoal,
  reader,
  reminders,
  sequence,
  settings,
  sources,
  sync,
};
