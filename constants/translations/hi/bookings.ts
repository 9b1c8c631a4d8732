export const fares = {
  title: "सेवाएँ और किराया",
  on: "चालू: ग्राहक रिक्वेस्ट भेज सकते हैं",
  off: "बंद",
  hidden: "अभी ग्राहकों को नहीं दिखती",
  needsFares: "चालू करने के लिए किराया तय करें",
  set: "किराया तय करें",
  edit: "किराया बदलें",
  unverified: "गाड़ी सत्यापित होने पर सेवाएँ चालू हो सकेंगी। किराया आप अभी तय कर सकते हैं।",
  suspended: "गाड़ी पर रोक रहने तक सेवाएँ छिपी रहेंगी। सत्यापित होते ही वे पहले जैसी लौट आएँगी।",
  toggleHint: "सेवा बंद करने से सिर्फ़ नई रिक्वेस्ट रुकती हैं। ली हुई बुकिंग बनी रहती हैं।",
  range: "बाज़ार दर: {{min}}–{{max}}",
  sameRate: "प्रति किमी दर के बराबर",
  copied: "यह इस श्रेणी के लिए आपका पिछला किराया है। जाँचकर सेव करें।",
  included: "ईंधन और ड्राइवर भत्ता शामिल है।",
  extras: "टोल और दूसरे राज्य का टैक्स बिल में जुड़ते हैं। न कोई सर्ज, न कोई कटौती।",
  summaries: {
    hourly: "{{packageHours}} घंटे और {{packageKm}} किमी के {{packageFare, rupees}}",
    one_way: "{{perKmRate, rupees}} प्रति किमी, कम से कम {{minKm}} किमी",
    round_trip: "{{perKmRate, rupees}} प्रति किमी, रोज़ कम से कम {{minKmPerDay}} किमी",
  },
};

export const requests = {
  title: "रिक्वेस्ट",
  emptyTitle: "अभी कोई रिक्वेस्ट नहीं",
  emptyText:
    "रिक्वेस्ट उन सत्यापित गाड़ियों के लिए आती हैं जिनकी कोई सेवा चालू हो। हर एक का जवाब देने के लिए 15 मिनट मिलते हैं।",
  countdown: "जवाब के लिए {{time}} बाकी",
  accept: "स्वीकार करें",
  decline: "मना करें",
  showDistance: "पिकअप की दूरी दिखाएँ",
  distance: "पिकअप लगभग {{km, number}} किमी दूर है",
};

export const bookings = {
  title: "बुकिंग",
  driverTitle: "ट्रिप",
  phases: { upcoming: "आने वाली", ongoing: "चालू", past: "पुरानी" },
  emptyTitles: {
    upcoming: "आगे कोई बुकिंग नहीं",
    ongoing: "कोई ट्रिप चालू नहीं",
    past: "कोई पुरानी बुकिंग नहीं",
  },
  emptyTexts: {
    upcoming: "पक्की ट्रिप यहाँ दिखेंगी।",
    ongoing: "ट्रिप शुरू करने के लिए आने वाली बुकिंग खोलें।",
    past: "पूरी और रद्द हुई बुकिंग यहाँ दिखेंगी।",
  },
};

export const booking = {
  title: "बुकिंग",
  pickup: "पिकअप:",
  drop: "ड्रॉप:",
  km: "{{km, number}} किमी",
  days: "{{days}} दिन",
  map: "पिकअप और ड्रॉप का नक्शा",
  customer: "ग्राहक",
  driver: "ड्राइवर",
  call: "ग्राहक को कॉल करें",
  assignDriver: "ड्राइवर चुनें",
  changeDriver: "ड्राइवर बदलें",
  cancel: "बुकिंग रद्द करें",
  flagged: "जाँच ज़रूरी",
  reason: "वजह",
  commonReasons: "आम जवाब",
  reasons: { vehicle: "गाड़ी खाली नहीं है", driver: "ड्राइवर नहीं है", distance: "पिकअप बहुत दूर है" },
  closedBy: {
    customer: "ग्राहक ने रद्द की: {{reason}}",
    partner: "मालिक ने रद्द की: {{reason}}",
    decline: "मना की: {{reason}}",
  },
  invalidWarning: "{{kind, documentKind}} मंज़ूर नहीं है, और इस ट्रिप के लिए ज़रूरी है।",
  lapseWarning:
    "{{kind, documentKind}} की मियाद {{date, day}} तक ही है, यानी इस ट्रिप के आख़िरी दिन से पहले।",
};

export const trip = {
  steps: { start: "ट्रिप शुरू करें", end: "ट्रिप ख़त्म करें", payment: "भुगतान मिल गया" },
  odoStart: "शुरू की मीटर रीडिंग (किमी)",
  odoEnd: "आख़िरी मीटर रीडिंग (किमी)",
  tolls: "टोल (₹)",
  interstateTax: "दूसरे राज्य का टैक्स (₹)",
  hours: "घंटे",
  minutes: "मिनट",
  correctionHint: "नीचे के आँकड़े गलत होने पर ही बदलें। पहले वाले रिकॉर्ड में रहेंगे।",
  unusualDistance:
    "यह {{km, number}} किमी बनता है, जबकि बुकिंग {{quotedKm, number}} किमी की थी। दोनों रीडिंग जाँचें।",
  confirmDistance: "हाँ, ट्रिप {{km, number}} किमी की थी",
  unusualCharges:
    "टोल और टैक्स मिलाकर {{charges, rupees}} बनते हैं, जो किराये से ज़्यादा है। हर खाने में एक ही कुल रकम लिखें।",
  confirmCharges: "हाँ, टोल और टैक्स {{charges, rupees}} थे",
  paymentQuestion: "ग्राहक ने {{amount, rupees}} कैसे दिए?",
  startFigures: "मीटर {{odoStart, number}}",
  endFigures:
    "मीटर {{odoStart, number}} से {{odoEnd, number}}, टोल {{tolls, rupees}}, टैक्स {{interstateTax, rupees}}",
  conflictIntro: "यह ट्रिप दर्ज हो गई है, और हमारी टीम को इसे जाँचने के लिए कहा गया है।",
  conflicts: {
    booking_cancelled: "बुकिंग रद्द हो चुकी थी।",
    booking_changed: "बुकिंग बदल चुकी थी।",
    driver_unassigned: "बुकिंग में कोई ड्राइवर नहीं था।",
    driver_reassigned: "यह दूसरे ड्राइवर को दी जा चुकी थी।",
    start_too_early: "यह 2 घंटे से ज़्यादा पहले शुरू हुई।",
    start_too_late: "यह बुकिंग का समय ख़त्म होने के बाद शुरू हुई।",
    vehicle_not_verified: "गाड़ी पर रोक लगी थी।",
    licence_not_valid: "ड्राइवर का लाइसेंस मान्य नहीं था।",
    recorded_twice: "यह इन दूसरे आँकड़ों के साथ भी दर्ज हुई:",
  },
};

export const bill = {
  title: "बिल",
  odometer: "मीटर {{odoStart, number}} से {{odoEnd, number}}",
  firstReading: "शुरू की रीडिंग पहले {{reading, number}} लिखी गई थी।",
  total: "कुल रकम",
  paid: "भुगतान मिला: {{method}}",
  lines: {
    package: "पैकेज",
    distance: "{{quantity, number}} किमी × {{rate, rupees}}",
    minimum_distance: "कम से कम {{quantity, number}} किमी × {{rate, rupees}}",
    extra_hours: "अतिरिक्त {{quantity}} घंटे × {{rate, rupees}}",
    extra_km: "अतिरिक्त {{quantity, number}} किमी × {{rate, rupees}}",
    tolls: "टोल",
    interstate_tax: "दूसरे राज्य का टैक्स",
    rounding: "राउंड ऑफ़",
  },
};
