export const documentKinds = {
  rc: "RC",
  insurance: "बीमा",
  fitness: "फ़िटनेस",
  permit: "परमिट",
  aadhaar: "आधार",
  licence: "ड्राइविंग लाइसेंस",
  gst: "GST",
  pan: "PAN",
};

export const rejectCodes = {
  unreadable: "फ़ोटो पढ़ने लायक साफ़ नहीं है",
  page_missing: "कोई पन्ना या पिछला हिस्सा छूट गया है",
  wrong_document: "यह कोई दूसरा कागज़ है",
  details_mismatch: "लिखी हुई जानकारी कागज़ से नहीं मिलती",
  expired: "कागज़ की मियाद ख़त्म हो चुकी है",
  not_commercial: "यह कमर्शियल सवारी गाड़ी का नहीं है",
  hire_not_allowed: "इस परमिट पर गाड़ी ड्राइवर के साथ किराये पर नहीं दी जा सकती",
  not_masked: "पूरा आधार नंबर दिख रहा है",
  other: "इसे स्वीकार नहीं किया जा सका",
};

export const categories = {
  mini: "मिनी",
  sedan: "सेडान",
  suv: "SUV",
  muv: "MUV",
  tempo: "टेम्पो ट्रैवलर",
  minibus: "मिनीबस",
  bus: "बस",
  luxury_coach: "लग्ज़री कोच",
};

export const documentStatuses = {
  missing: "नहीं भेजा",
  uploaded: "अपलोड हुआ",
  under_review: "जाँच में",
  approved: "मंज़ूर",
  valid: "मंज़ूर",
  expiring: "जल्द ख़त्म",
  not_started: "बाद में शुरू",
  expired: "मियाद ख़त्म",
  rejected: "नामंज़ूर",
  revoked: "मंज़ूरी वापस",
  superseded: "बदला गया",
};

export const vehicleStatuses = {
  draft: "अधूरी",
  under_review: "जाँच में",
  verified: "सत्यापित",
  suspended: "रोक लगी",
};

export const bookingStatuses = {
  requested: "नई रिक्वेस्ट",
  accepted: "ड्राइवर चाहिए",
  assigned: "पक्की",
  started: "ट्रिप चालू",
  unpaid: "भुगतान बाकी",
  completed: "पूरी हुई",
  declined: "मना की",
  expired: "समय निकल गया",
  not_started: "शुरू नहीं हुई",
  cancelled: "रद्द",
};

export const permitKinds = {
  all_india_tourist: "ऑल इंडिया टूरिस्ट",
  contract_carriage: "कॉन्ट्रैक्ट कैरिज (टैक्सी, कैब, ऑटो, बस)",
  state_tourist: "राज्य टूरिस्ट",
  temporary: "अस्थायी",
  special: "स्पेशल, धारा 88(8)",
  private_service: "प्राइवेट सर्विस",
  educational: "शिक्षण संस्थान",
  stage_carriage: "स्टेज कैरिज",
};

export const services = { hourly: "घंटे के हिसाब से", one_way: "एक तरफ़", round_trip: "आना-जाना" };

export const fareFields = {
  perKmRate: "प्रति किमी दर (₹)",
  packageHours: "पैकेज में घंटे",
  packageKm: "पैकेज में किमी",
  packageFare: "पैकेज का किराया (₹)",
  extraHourRate: "हर अतिरिक्त घंटा (₹)",
  extraKmRate: "हर अतिरिक्त किमी (₹)",
  minKm: "कम से कम किमी",
  minKmPerDay: "रोज़ के कम से कम किमी",
};

export const paymentMethods = { cash: "नकद", upi: "UPI", other: "अन्य" };

export const states = {
  AN: "अंडमान और निकोबार द्वीपसमूह",
  AP: "आंध्र प्रदेश",
  AR: "अरुणाचल प्रदेश",
  AS: "असम",
  BR: "बिहार",
  CG: "छत्तीसगढ़",
  CH: "चंडीगढ़",
  DD: "दादरा और नगर हवेली और दमन और दीव",
  DL: "दिल्ली",
  GA: "गोवा",
  GJ: "गुजरात",
  HP: "हिमाचल प्रदेश",
  HR: "हरियाणा",
  JH: "झारखंड",
  JK: "जम्मू और कश्मीर",
  KA: "कर्नाटक",
  KL: "केरल",
  LA: "लद्दाख",
  LD: "लक्षद्वीप",
  MH: "महाराष्ट्र",
  ML: "मेघालय",
  MN: "मणिपुर",
  MP: "मध्य प्रदेश",
  MZ: "मिज़ोरम",
  NL: "नागालैंड",
  OD: "ओडिशा",
  PB: "पंजाब",
  PY: "पुडुचेरी",
  RJ: "राजस्थान",
  SK: "सिक्किम",
  TG: "तेलंगाना",
  TN: "तमिलनाडु",
  TR: "त्रिपुरा",
  UK: "उत्तराखंड",
  UP: "उत्तर प्रदेश",
  WB: "पश्चिम बंगाल",
};
