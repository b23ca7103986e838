// One file loads the app, which is most of the cost, for all the flows.
import './support/phone';

describe('starting and finding the way', () => void require('./flows/navigation'));
describe('going back', () => void require('./flows/goingBack'));
describe('intake', () => void require('./flows/intake'));
describe('photos', () => void require('./flows/photos'));
describe('scanner', () => void require('./flows/scanner'));
describe('messages', () => void require('./flows/messages'));
describe('handover', () => void require('./flows/handover'));
describe('payment date', () => void require('./flows/paymentDate'));
describe('promised day', () => void require('./flows/promisedDay'));
describe('language', () => void require('./flows/language'));
describe('sheets', () => void require('./flows/sheets'));
describe('UPI apps', () => void require('./flows/upiApps'));
