import { exhibitions } from '../../test/journeys/exhibitions';
import { runJourneys } from '../../test/phone/user';

runJourneys(exhibitions);
