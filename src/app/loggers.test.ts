import { loggers } from '../../test/journeys/loggers';
import { runJourneys } from '../../test/phone/user';

runJourneys(loggers);
