import { acceptance, published } from '../test/journeys/acceptance';
import { lightIsCounted, saysWhatHappened, screensAgree } from '../test/journeys/displays';
import { exhibitions } from '../test/journeys/exhibitions';
import { files } from '../test/journeys/files';
import { galleries } from '../test/journeys/galleries';
import { house } from '../test/journeys/house';
import { imports } from '../test/journeys/imports';
import { loggers } from '../test/journeys/loggers';
import { parts } from '../test/journeys/parts';
import { readings } from '../test/journeys/readings';
import { rooms } from '../test/journeys/rooms';
import { rounds } from '../test/journeys/rounds';
import { seasons } from '../test/journeys/seasons';
import { starters } from '../test/journeys/starters';
import { test } from './user';

for (const [name, journey] of Object.entries({
  ...acceptance,
  ...published,
  ...galleries,
  ...exhibitions,
  ...files,
  ...house,
  ...imports,
  ...loggers,
  ...seasons,
  ...readings,
  ...rounds,
  ...rooms,
  ...starters,
  ...parts,
  ...lightIsCounted,
  ...saysWhatHappened,
  ...screensAgree,
})) {
  test(name, ({ user }) => journey(user));
}
