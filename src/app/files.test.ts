import { files } from '../../test/journeys/files';
import { runJourneys } from '../../test/phone/user';

runJourneys(files);
