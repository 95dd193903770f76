import { lightIsCounted } from '../../test/journeys/displays';
import { runJourneys } from '../../test/phone/user';

runJourneys(lightIsCounted);
