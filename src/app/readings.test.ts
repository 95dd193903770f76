import { readings } from '../../test/journeys/readings';
import { runJourneys } from '../../test/phone/user';

runJourneys(readings);
