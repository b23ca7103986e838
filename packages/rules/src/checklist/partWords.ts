import type { CheckId } from './items';

/**
 * What a counter calls each part and its faults, in English, Hinglish and Hindi. Model-made. The longest phrase wins, so
 * "power button" is not power, and a phrase with no part names nothing. A plural's "s" needs no entry.
 */
export const PART_WORDS: [CheckId[], string][] = [
  [
    ['power'],
    `power, dead, restart, restarting, reboot, rebooting, bootloop, motherboard, switching on, switch on,
    switching off, switches off, switched off, switch off, turning on, turn on, turning off, turns off, not on,
    wont start, doesnt start, shutdown, shuts down, on nahi, on nhi, start nahi, chalu, band, bandh, पावर, पॉवर,
    डेड, चालू, ऑन नहीं, स्टार्ट नहीं, बंद, रीस्टार्ट, मदरबोर्ड`,
  ],
  [
    ['display'],
    `display, screen, lcd, oled, amoled, folder, combo, glass, pixel dead, dead pixel, green line, white line,
    pink line, lines, flicker, flickering, backlight, brightness, black spot, blank, disply, displey, skrin, scren,
    sheesha, shisha, kanch, डिस्प्ले, डिसप्ले, स्क्रीन, फोल्डर, कॉम्बो, ग्लास, शीशा, काँच, लाइन`,
  ],
  [['touch', 'touchpad'], 'touch, digitizer, digitiser, tuch, tach, टच'],
  [['touch', 'display'], 'touchscreen'],
  [['body'], 'back glass, rear glass, back panel, back cover, back cracked, back broken, बैक ग्लास, बैक पैनल, बैक कवर'],
  [
    ['body', 'hinges'],
    `body, frame, housing, casing, chassis, dent, dented, bent, bend, scratch, scratches, scratched, dhakkan,
    kharoch, बॉडी, बोडी, फ्रेम, डेंट, ढक्कन, खरोंच, स्क्रैच`,
  ],
  [['hinges'], 'hinge, lid, palmrest, bezel, kabja, kabza, हिंज, कब्ज़ा, कब्ज़े'],
  [
    ['charging'],
    `charge, charging, charger, battery, batteries, charging port, charging jack, charging pin, dc jack, adapter,
    drain, draining, swollen, charj, chargin, chargeing, charjing, batery, battry, betri, battri, चार्ज, चार्जिंग,
    चार्जर, बैटरी, बेटरी, बैट्री`,
  ],
  [['charging', 'ports'], 'usb, type c, port, socket, यूएसबी, पोर्ट, सॉकेट'],
  [['ports'], 'hdmi, vga, lan, ethernet, card reader'],
  [['speaker', 'ports'], 'headphone, earphone, headphone jack, audio jack, हेडफोन, ईयरफोन'],
  [
    ['cameras', 'webcam'],
    `camera, cam, webcam, camera glass, lens, selfie, blurry, kamera, camra, kaimra, कैमरा, कैमरे, केमरा, वेबकैम,
    सेल्फी, लेंस`,
  ],
  [
    ['speaker', 'audio'],
    `speaker, loudspeaker, earpiece, receiver, ringer, ringing, ringtone, sound, audio, volume, hear, spekar, spiker,
    awaz, aawaz, awaaz, aawaaz, awaj, aawaj, awaaj, avaj, avaz, sunai, ghanti, स्पीकर, ईयरपीस, रिंगर, आवाज़, साउंड,
    वॉल्यूम, सुनाई, घंटी`,
  ],
  [
    ['microphone', 'audio'],
    `mic, mike, microphone, maik, awaz nahi ja, awaz nahi jati, awaz nahi jaati, awaz nhi ja, awaz nhi jati,
    aawaz nahi ja, aawaz nahi jati, awaaz nahi ja, awaaz nahi jati, awaaz nahi jaati, awaj nahi ja, awaj nahi jati,
    माइक, माईक, माइक्रोफोन, आवाज़ नहीं जा, आवाज़ नहीं जाती`,
  ],
  [['speaker', 'microphone', 'audio'], 'voice, वॉइस'],
  [
    ['network'],
    `network, signal, sim, esim, sim1, sim2, tower, no service, call drop, call nahi, कॉल नहीं, baseband,
    mobile data, volte, netwark, नेटवर्क, सिग्नल, सिगनल, सिम, टावर`,
  ],
  [['network', 'wireless'], 'internet, net, इंटरनेट, नेट'],
  [['wireless'], 'wifi, wi fi, wlan, wireless, bluetooth, blutooth, hotspot, वाई फाई, वाईफाई, ब्लूटूथ, हॉटस्पॉट'],
  [
    ['buttons', 'keyboard'],
    `button, key, keypad, batan, volume button, volume key, volume up, volume down, power button, power key,
    on off button, पावर बटन, बटन, कीपैड, वॉल्यूम बटन`,
  ],
  [['buttons'], 'fingerprint, finger print, finger, touch id, फिंगरप्रिंट, फिंगर'],
  [['keyboard'], 'keyboard, key board, spacebar, typing, कीबोर्ड, की बोर्ड'],
  [['touchpad'], 'touchpad, touch pad, trackpad, track pad, mouse, mousepad, cursor, टचपैड, टच पैड, माउस, कर्सर'],
  [
    ['storage'],
    `storage, ssd, hdd, disk, harddisk, hard drive, windows, bios, startup, start up, logo, blue screen, bsod,
    data recovery, स्टोरेज, डिस्क, विंडोज़`,
  ],
  [
    ['liquid'],
    `water, liquid, wet, moisture, rain, spill, spilled, spilt, soaked, corrosion, tea, coffee, juice, toilet, pani,
    paani, bheeg, bhig, bheega, bhiga, geela, gila, barish, baarish, chai, पानी, लिक्विड, वाटर, भीग, भीगा, गीला,
    बारिश, नमी, चाय`,
  ],
  [['power', 'storage'], 'boot, booting, boot loop, not starting, बूट'],
  [
    [],
    `screen guard, screen protector, screen lock, lock screen, tempered glass, service charge, labour charge,
    power bank, स्क्रीन गार्ड, स्क्रीन लॉक`,
  ],
];
