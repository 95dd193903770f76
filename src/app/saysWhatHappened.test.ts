import { saysWhatHappened } from '../../test/journeys/displays';
import { runJourneys } from '../../test/phone/user';

runJourneys(saysWhatHappened);
