// Model-made.
import { signed, type Wording } from './parts';

const ESTIMATE = 'अनुमानित खर्च: {estimate}';
const PAID = 'अब तक जमा: {paid}';
const BALANCE = 'बाकी रकम: {balance}';
const UPI = 'UPI से भुगतान के लिए: {upiId}';
const PROMISE = 'उम्मीद है कि यह {promisedDay} तक तैयार हो जाएगा।';
const COLLECT = 'कृपया अपना {toCollect} ले जाएँ।';
const REPLY = 'कृपया जवाब दें: मरम्मत करवानी हो तो “हाँ”, वरना “नहीं”।';

const hello = (news: string) => `नमस्ते {customerName} जी, ${news}`;

export const HINDI: Wording = {
  locale: 'hi',
  templates: {
    received: signed(
      hello('आपका {device} हमें मिल गया है। आपका जॉब नंबर {jobNumber} है।'),
      'यह {warrantyOf} की वारंटी में वापस आया है।',
      'समस्या: {problem}',
      'जमा करते समय मिली खराबियाँ: {faults}',
      'साथ में जमा सामान: {leftItems}',
      ESTIMATE,
      PAID,
      BALANCE,
      PROMISE,
    ),
    in_repair: signed(
      hello('आपके {device} ({jobNumber}) की मरम्मत चल रही है। तैयार होते ही हम आपको बताएँगे।'),
      PROMISE,
      BALANCE,
    ),
    waiting_parts: signed(
      hello('आपके {device} ({jobNumber}) के पार्ट्स का इंतज़ार है। आपके धैर्य के लिए धन्यवाद।'),
      PROMISE,
      BALANCE,
    ),
    ready: signed(hello('आपका {device} ({jobNumber}) तैयार है। लेने आते समय कृपया जॉब कार्ड साथ लाएँ।'), BALANCE, UPI),
    delivered: signed(
      hello('आपका {device} ({jobNumber}) आपको सौंप दिया गया है। सेवा का मौका देने के लिए धन्यवाद।'),
      'इस मरम्मत पर {warrantyEnd} तक वारंटी है।',
      BALANCE,
      UPI,
    ),
    cancelled: signed(
      hello('आपके {device} ({jobNumber}) की मरम्मत रद्द कर दी गई है।'),
      COLLECT,
      'हमारा चार्ज: {estimate}',
      PAID,
      BALANCE,
      UPI,
    ),
    estimate: signed(
      hello('आपके {device} ({jobNumber}) की मरम्मत का नया अनुमान नीचे दिया है।'),
      'जाँच में मिला: {finding}',
      ESTIMATE,
      PAID,
      BALANCE,
    ),
    approval: signed(
      hello('आपके {device} ({jobNumber}) की मरम्मत के लिए आपकी मंज़ूरी चाहिए।'),
      'जाँच में मिला: {finding}',
      'मरम्मत का खर्च {estimate} आएगा।',
      PAID,
      BALANCE,
      REPLY,
    ),
    collect: signed(
      hello('कृपया अपना {device} ({jobNumber}) हमारी दुकान से ले जाएँ। जॉब कार्ड साथ लाएँ।'),
      'यह {waited} से आपके लिए रखा है।',
      BALANCE,
      UPI,
    ),
    payment: signed(
      hello('आपको याद दिलाना था कि आपके {device} ({jobNumber}) की मरम्मत के {balance} अभी बाकी हैं।'),
      UPI,
      'अगर आप भुगतान कर चुके हैं, तो कृपया हमें बता दें।',
    ),
    late: signed(
      hello('माफ़ कीजिए, आपके {device} ({jobNumber}) में बताए गए समय से ज़्यादा वक़्त लग रहा है।'),
      'अब उम्मीद है कि यह {promisedDay} तक तैयार हो जाएगा।',
      BALANCE,
    ),
  },
  together: {
    openings: {
      received: hello('आपके ये डिवाइस हमें मिल गए हैं।'),
      in_repair: hello('आपके इन डिवाइस की मरम्मत चल रही है। तैयार होते ही हम आपको बताएँगे।'),
      waiting_parts: hello('आपके इन डिवाइस के पार्ट्स का इंतज़ार है। आपके धैर्य के लिए धन्यवाद।'),
      ready: hello('आपके ये डिवाइस तैयार हैं। लेने आते समय कृपया जॉब कार्ड साथ लाएँ।'),
      delivered: hello('आपके ये डिवाइस आपको सौंप दिए गए हैं। सेवा का मौका देने के लिए धन्यवाद।'),
      cancelled: hello('इन डिवाइस की मरम्मत रद्द कर दी गई है।'),
      estimate: hello('आपके इन डिवाइस की मरम्मत के नए अनुमान नीचे दिए हैं।'),
      approval: hello('इन डिवाइस की मरम्मत के लिए आपकी मंज़ूरी चाहिए।'),
      collect: hello('कृपया अपने ये डिवाइस हमारी दुकान से ले जाएँ। जॉब कार्ड साथ लाएँ।'),
      payment: hello('आपको याद दिलाना था कि इन डिवाइस की मरम्मत का भुगतान अभी बाकी है।'),
      late: hello('माफ़ कीजिए, आपके इन डिवाइस में बताए गए समय से ज़्यादा वक़्त लग रहा है।'),
    },
    details: {
      problem: '{problem}',
      faults: 'खराबियाँ: {faults}',
      leftItems: 'साथ में: {leftItems}',
      finding: '{finding}',
      estimate: 'अनुमानित खर्च: {estimate}',
      promisedDay: '{promisedDay} तक तैयार होने की उम्मीद',
      waited: '{waited} से रखा है',
      warrantyOf: '{warrantyOf} की वारंटी में',
      warrantyEnd: '{warrantyEnd} तक वारंटी',
      balance: 'बाकी रकम: {balance}',
    },
    totalDue: 'कुल बाकी रकम: {balance}',
    totalPrice: 'कुल खर्च: {estimate}',
    upi: UPI,
    collect: COLLECT,
    reply: REPLY,
  },
  standIns: { balance: 'अभी तय नहीं', faults: 'कोई दर्ज नहीं' },
  words: {
    refund: 'आपका रिफ़ंड',
    device: 'डिवाइस',
    noEstimate: 'जाँच के बाद बताएँगे',
    noFaults: 'कोई नहीं',
    days: (count) => `${count} दिन`,
  },
};
