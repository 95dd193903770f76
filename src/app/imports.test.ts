import { imports } from '../../test/journeys/imports';
import { runJourneys } from '../../test/phone/user';

runJourneys(imports);
