// What sipp does as the trunk. It exits with status 0 only if the call follows its scenario.
const ANSWER_SDP = `v=0
o=- 1 1 IN IP4 [local_ip]
s=-
c=IN IP4 [media_ip]
t=0 0
m=audio [media_port] RTP/AVP 0
a=rtpmap:0 PCMU/8000
a=ptime:20`;

const CHALLENGE = 'Proxy-Authenticate: Digest realm="trunk", nonce="0123456789", algorithm=MD5';

const receiveRequest = (method, actions = '') =>
  `<recv request="${method}" rrs="${method === 'INVITE'}"><action>${actions}</action></recv>`;

const saveHeader = (name, variable) =>
  `<ereg regexp=".*" search_in="hdr" header="${name}:" assign_to="${variable}"/>`;

const requireMatch = (pattern) =>
  `<ereg regexp="${pattern}" search_in="msg" check_it="true" assign_to="match"/><log message="[$match]"/>`;

function sendMessage(lines, sdp = '') {
  const head = [
    ...lines,
    'Contact: <sip:[local_ip]:[local_port]>',
    ...(sdp ? ['Content-Type: application/sdp'] : []),
    'Content-Length: [len]',
  ];
  return `<send><![CDATA[\n${head.join('\n')}\n\n${sdp}\n]]></send>`;
}

function sendResponse(status, { toTag = ';tag=trunk', headers = [], sdp } = {}) {
  const lines = [
    `SIP/2.0 ${status}`,
    ...['[last_Via:]', '[last_Record-Route:]', '[last_From:]', `[last_To:]${toTag}`],
    ...['[last_Call-ID:]', '[last_CSeq:]'],
  ];
  return sendMessage([...lines, ...headers], sdp);
}

const sendSdp = (status) => sendResponse(status, { sdp: ANSWER_SDP });

/** Needs the variables `caller` and `callee`, from saveHeader. */
function sendRequest(sequenceNumber, method, sdp) {
  const lines = [
    `${method} [next_url] SIP/2.0`,
    'Via: SIP/2.0/UDP [local_ip]:[local_port];branch=[branch]',
    ...['[routes]', 'From:[$callee]', 'To:[$caller]', '[last_Call-ID:]'],
    ...[`CSeq: ${sequenceNumber} ${method}`, 'Max-Forwards: 70'],
  ];
  return sendMessage(lines, sdp);
}

const confirmRequest = (method, actions) =>
  receiveRequest(method, actions) + sendResponse('200 OK', { toTag: '' });

const createScenario = (...steps) =>
  `<?xml version="1.0"?>\n<scenario name="trunk">\n${steps.join('\n')}\n</scenario>\n`;

export const BUSY = createScenario(
  receiveRequest('INVITE'),
  sendResponse('486 Busy Here'),
  receiveRequest('ACK'),
);

export const RING_UNTIL_CANCELLED = createScenario(
  receiveRequest('INVITE'),
  sendResponse('180 Ringing'),
  confirmRequest('CANCEL'),
);

export const ANSWER = createScenario(
  receiveRequest('INVITE', requireMatch('PCMU')),
  sendResponse('180 Ringing'),
  sendSdp('200 OK'),
  receiveRequest('ACK'),
  confirmRequest('BYE'),
);

export const AUTHENTICATE_AND_RECEIVE_TONE_7 = createScenario(
  receiveRequest('INVITE'),
  sendResponse('407 Proxy Authentication Required', { headers: [CHALLENGE] }),
  receiveRequest('ACK'),
  receiveRequest('INVITE', requireMatch('Proxy-Authorization: Digest username=.pipit')),
  sendSdp('200 OK'),
  receiveRequest('ACK'),
  confirmRequest('INFO', requireMatch('Signal=7')),
  confirmRequest('BYE'),
);

export const PLAY_EARLY_MEDIA_AND_HANG_UP = createScenario(
  receiveRequest('INVITE', saveHeader('From', 'caller')),
  sendSdp('183 Session Progress'),
  '<pause milliseconds="3000"/>',
  sendSdp('200 OK'),
  receiveRequest('ACK', saveHeader('To', 'callee')),
  '<pause milliseconds="5000"/>',
  sendRequest(1, 'BYE'),
  '<recv response="200"/>',
);

export const ANSWER_AND_REFRESH_SESSION = createScenario(
  receiveRequest('INVITE', saveHeader('From', 'caller')),
  sendSdp('200 OK'),
  receiveRequest('ACK', saveHeader('To', 'callee')),
  sendRequest(1, 'INVITE', ANSWER_SDP),
  `<recv response="200"><action>${requireMatch('PCMU')}</action></recv>`,
  sendRequest(1, 'ACK'),
  confirmRequest('BYE'),
);
