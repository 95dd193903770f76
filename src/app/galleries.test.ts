import { galleries } from '../../test/journeys/galleries';
import { runJourneys } from '../../test/phone/user';

runJourneys(galleries);
