import { acceptance, published } from '../../test/journeys/acceptance';
import { runJourneys } from '../../test/phone/user';

runJourneys({ ...acceptance, ...published });
