import type { Language, MessageKind } from '../model';

interface Wording {
  templates: Record<MessageKind, string>;
  /** What placeholders say where there is no plain value. */
  words: {
    pending: string;
    refund: string;
    device: string;
    noEstimate: string;
    noFaults: string;
    nothingChecked: string;
    notChecked: (count: number, total: number) => string;
  };
}

const SIGN_OFF = '{shopName}, {shopPhone}';
const lines = (...parts: string[]) => [...parts, SIGN_OFF].join('\n');

// The Hindi and Hinglish sets are model-made.
export const WORDING: Record<Language, Wording> = {
  english: {
    words: {
      pending: 'Estimate pending',
      refund: 'Refund due',
      device: 'device',
      noEstimate: 'To be confirmed after inspection',
      noFaults: 'None',
      nothingChecked: 'Not checked',
      notChecked: (count, total) => `${count} of ${total} items not checked`,
    },
    templates: {
      received: lines(
        'Hello {customerName}, we have received your {device}. Your job number is {jobNumber}.',
        'Problem: {problem}\nFaults noted at intake: {faults}\nEstimate: {estimate}\nPaid so far: {paid}',
        'Balance: {balance}',
      ),
      in_repair: lines(
        'Hello {customerName}, we are now repairing your {device} ({jobNumber}). We will tell you when it is ready.',
        'Balance: {balance}',
      ),
      waiting_parts: lines(
        'Hello {customerName}, we are waiting for parts for your {device} ({jobNumber}). Thank you for your patience.',
        'Balance: {balance}',
      ),
      ready: lines(
        'Hello {customerName}, your {device} ({jobNumber}) is ready for pickup. Please bring your job card.',
        'Balance: {balance}',
      ),
      delivered: lines(
        'Hello {customerName}, your {device} ({jobNumber}) has been delivered. Thank you for choosing us.',
        'Balance: {balance}',
      ),
      cancelled: lines(
        'Hello {customerName}, the repair of your {device} ({jobNumber}) is cancelled. If it is still with us, please collect it.',
        'Balance: {balance}',
      ),
      approval: lines(
        'Hello {customerName}, the repair of your {device} ({jobNumber}) will cost {estimate}. Please reply YES or NO.',
        'Balance: {balance}',
      ),
      collect: lines('Hello {customerName}, please collect your {device} ({jobNumber}).', 'Balance: {balance}'),
      payment: lines(
        'Hello {customerName}, payment for your {device} ({jobNumber}) is still due.',
        'Balance: {balance}',
      ),
      late: lines(
        'Hello {customerName}, your {device} ({jobNumber}) is taking longer than we promised.',
        'Balance: {balance}',
      ),
      estimate: lines(
        'Hello {customerName}, we have updated the estimate for your {device} ({jobNumber}).',
        'Estimate: {estimate}\nPaid: {paid}\nBalance: {balance}',
      ),
    },
  },
  hindi: {
    words: {
      pending: 'अभी तय नहीं',
      refund: 'आपका रिफ़ंड',
      device: 'डिवाइस',
      noEstimate: 'जाँच के बाद बताएँगे',
      noFaults: 'कोई नहीं',
      nothingChecked: 'जाँच नहीं हुई',
      notChecked: (count, total) => `${total} में से ${count} पॉइंट की जाँच नहीं हुई`,
    },
    templates: {
      received: lines(
        'नमस्ते {customerName} जी, आपका {device} हमें मिल गया है। आपका जॉब नंबर {jobNumber} है।',
        'समस्या: {problem}\nजमा करते समय मिली खराबियाँ: {faults}\nअनुमानित खर्च: {estimate}\nअब तक जमा: {paid}',
        'बाकी रकम: {balance}',
      ),
      in_repair: lines(
        'नमस्ते {customerName} जी, आपके {device} ({jobNumber}) की मरम्मत चल रही है। तैयार होते ही हम आपको बताएँगे।',
        'बाकी रकम: {balance}',
      ),
      waiting_parts: lines(
        'नमस्ते {customerName} जी, आपके {device} ({jobNumber}) के पार्ट्स का इंतज़ार है। आपके धैर्य के लिए धन्यवाद।',
        'बाकी रकम: {balance}',
      ),
      ready: lines(
        'नमस्ते {customerName} जी, आपका {device} ({jobNumber}) तैयार है। लेने आते समय कृपया जॉब कार्ड साथ लाएँ।',
        'बाकी रकम: {balance}',
      ),
      delivered: lines(
        'नमस्ते {customerName} जी, आपका {device} ({jobNumber}) आपको सौंप दिया गया है। सेवा का मौका देने के लिए धन्यवाद।',
        'बाकी रकम: {balance}',
      ),
      cancelled: lines(
        'नमस्ते {customerName} जी, आपके {device} ({jobNumber}) की मरम्मत रद्द कर दी गई है। अगर वह अभी हमारे पास है, तो कृपया ले जाएँ।',
        'बाकी रकम: {balance}',
      ),
      approval: lines(
        'नमस्ते {customerName} जी, आपके {device} ({jobNumber}) की मरम्मत में {estimate} लगेंगे। कृपया जवाब दें।',
        'बाकी रकम: {balance}',
      ),
      collect: lines('नमस्ते {customerName} जी, कृपया अपना {device} ({jobNumber}) ले जाएँ।', 'बाकी रकम: {balance}'),
      payment: lines('नमस्ते {customerName} जी, आपके {device} ({jobNumber}) का भुगतान बाकी है।', 'बाकी रकम: {balance}'),
      late: lines('नमस्ते {customerName} जी, आपके {device} ({jobNumber}) में देर हो रही है।', 'बाकी रकम: {balance}'),
      estimate: lines(
        'नमस्ते {customerName} जी, आपके {device} ({jobNumber}) की मरम्मत का नया अनुमान नीचे दिया है।',
        'अनुमानित खर्च: {estimate}\nजमा रकम: {paid}\nबाकी रकम: {balance}',
      ),
    },
  },
  hinglish: {
    words: {
      pending: 'Abhi tay nahin',
      refund: 'Aapka refund',
      device: 'device',
      noEstimate: 'Check karke batayenge',
      noFaults: 'Koi nahin',
      nothingChecked: 'Checking nahin hui',
      notChecked: (count, total) => `${total} mein se ${count} point ki checking nahin hui`,
    },
    templates: {
      received: lines(
        'Namaste {customerName} ji, aapka {device} humein mil gaya hai. Aapka job number {jobNumber} hai.',
        'Problem: {problem}\nJama karte samay mile faults: {faults}\nEstimate: {estimate}\nAb tak jama: {paid}',
        'Balance: {balance}',
      ),
      in_repair: lines(
        'Namaste {customerName} ji, aapke {device} ({jobNumber}) ki repair chal rahi hai. Ready hote hi hum aapko batayenge.',
        'Balance: {balance}',
      ),
      waiting_parts: lines(
        'Namaste {customerName} ji, aapke {device} ({jobNumber}) ke parts ka intezaar hai. Aapke sahyog ke liye dhanyavaad.',
        'Balance: {balance}',
      ),
      ready: lines(
        'Namaste {customerName} ji, aapka {device} ({jobNumber}) ready hai. Lene aate samay kripya job card saath layein.',
        'Balance: {balance}',
      ),
      delivered: lines(
        'Namaste {customerName} ji, aapka {device} ({jobNumber}) aapko de diya gaya hai. Seva ka mauka dene ke liye dhanyavaad.',
        'Balance: {balance}',
      ),
      cancelled: lines(
        'Namaste {customerName} ji, aapke {device} ({jobNumber}) ki repair cancel kar di gayi hai. Agar woh abhi hamare paas hai, to kripya le jayein.',
        'Balance: {balance}',
      ),
      approval: lines(
        'Namaste {customerName} ji, aapke {device} ({jobNumber}) ki repair mein {estimate} lagenge. Kripya reply karein.',
        'Balance: {balance}',
      ),
      collect: lines('Namaste {customerName} ji, kripya apna {device} ({jobNumber}) le jayein.', 'Balance: {balance}'),
      payment: lines(
        'Namaste {customerName} ji, aapke {device} ({jobNumber}) ka payment baaki hai.',
        'Balance: {balance}',
      ),
      late: lines(
        'Namaste {customerName} ji, aapke {device} ({jobNumber}) mein der ho rahi hai.',
        'Balance: {balance}',
      ),
      estimate: lines(
        'Namaste {customerName} ji, aapke {device} ({jobNumber}) ka naya estimate neeche diya hai.',
        'Estimate: {estimate}\nJama: {paid}\nBalance: {balance}',
      ),
    },
  },
};
