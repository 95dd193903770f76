import { rooms } from '../../test/journeys/rooms';
import { runJourneys } from '../../test/phone/user';

runJourneys(rooms);
