export const document = {
  meter: "{{total}} में से {{approved}} कागज़ मंज़ूर",
  validUntil: "{{date, day}} तक मान्य, {{relative}} ख़त्म",
  expiredOn: "मियाद {{date, day}} को ख़त्म हुई",
  startsOn: "मंज़ूर है। {{date, day}} से लागू होगा।",
  noExpiry: "इसकी मियाद ख़त्म नहीं होती।",
  approved: "हमारी टीम ने जाँच लिया है।",
  followsFitness: "फ़िटनेस के अनुसार: जब तक फ़िटनेस चालू है, यह भी मान्य है।",
  copyInReview: "नई कॉपी जाँच में है।",
  renewalInReview: "नया कागज़ जाँच में है।",
  renewalDeadline: "नया कागज़ जाँच में है। मंज़ूर न हुआ तो {{date, day}} से बुकिंग रुक जाएँगी।",
  licenceRenewalDeadline:
    "नया लाइसेंस जाँच में है। मंज़ूर न हुआ तो {{date, day}} से इस ड्राइवर की ट्रिप रुक जाएँगी।",
  renewalRejected: "नया कागज़ नामंज़ूर हुआ।",
  renewalRejectedInForce: "नया कागज़ नामंज़ूर हुआ। पहले से मंज़ूर कागज़ अभी लागू है।",
  gap: "{{from, day}} से {{to, day}} तक कोई कागज़ लागू नहीं है। उन दिनों बुकिंग रुकी रहेंगी।",
  atRisk_one: "{{amount, rupees}} की {{count}} बुकिंग ख़तरे में है।",
  atRisk_other: "{{amount, rupees}} की {{count}} बुकिंग ख़तरे में हैं।",
  retakePage: "सिर्फ़ पन्ना {{number}} दोबारा लेना है।",
  unsentDraft: "आपने नई कॉपी शुरू की है, पर भेजी नहीं है।",
  history: "अब तक का ब्योरा",
  noVersions: "अभी कुछ नहीं भेजा गया है।",
  sentAt: "भेजा: {{time, day}}, {{time, time}}",
  decidedAt: {
    approved: "मंज़ूर: {{time, day}}, {{time, time}}",
    rejected: "नामंज़ूर: {{time, day}}, {{time, time}}",
    revoked: "मंज़ूरी वापस: {{time, day}}, {{time, time}}",
  },
  reason: "वजह: {{rejectCode, rejectCode}}। {{reason}}",
  corrected: "हमारी टीम ने “{{field}}” को {{from}} से बदलकर {{to}} किया।",
  setByStaff: "हमारी टीम ने “{{field}}” में {{to}} भरा।",
  pagesErased: "आपके आधार की सुरक्षा के लिए फ़ोटो मिटा दी गई हैं।",
  statusTexts: {
    missing: "सत्यापन के लिए इसे भेजें।",
    uploaded: "चारों कागज़ आने पर जाँच शुरू होगी।",
    under_review: "हमारी टीम इसे जाँच रही है।",
    rejected: "यह मंज़ूर नहीं हुआ और दोबारा भेजना होगा।",
    revoked: "इसकी मंज़ूरी वापस ले ली गई है, और इसे दोबारा भेजना होगा।",
  },
  actions: {
    submit: "{{kind, documentKind}} जोड़ें",
    resubmit: "{{kind, documentKind}} दोबारा भेजें",
    renew: "{{kind, documentKind}} रिन्यू करें",
    replace: "नई कॉपी भेजें",
  },
  fields: {
    number: "नंबर",
    validFrom: "कब से मान्य",
    expiryDate: "कब तक मान्य",
    authorisationExpiryDate: "ऑथराइज़ेशन कब तक",
  },
};

export const documentForm = {
  send: "जाँच के लिए भेजें",
  expiryDate: "कब तक मान्य",
  validFrom: "कब से मान्य (अगर बाद में शुरू हो)",
  authorisationExpiryDate: "सालाना ऑथराइज़ेशन कब तक (अगर हो)",
  permitKind: "परमिट का प्रकार",
  aadhaarHint: "इसकी जाँच इसी फ़ोन में होती है। सिर्फ़ आख़िरी 4 अंक भेजे जाते हैं।",
  replacesWaiting: "इसे भेजने पर यह जाँच के लिए भेजी गई पिछली कॉपी की जगह ले लेगा।",
  unusualExpiry: "इस कागज़ के लिए यह तारीख़ सामान्य से काफ़ी आगे की है। साल जाँच लें; सही हो तो आगे बढ़ें।",
  hireRestricted:
    "हो सकता है इस परमिट पर गाड़ी ड्राइवर के साथ किराये पर न दी जा सके। आप फिर भी भेज सकते हैं, फ़ैसला हमारी टीम करेगी।",
  guides: {
    rc: "RC के आगे और पीछे की फ़ोटो लें। तारीख़ “Regn. Validity” के पास लिखी होती है।",
    insurance:
      "पॉलिसी की PDF भेजें, या सर्टिफ़िकेट वाले पन्ने (फ़ॉर्म 51) की फ़ोटो लें। आख़िरी तारीख़ “Period of insurance” में होती है।",
    fitness:
      "फ़िटनेस सर्टिफ़िकेट (फ़ॉर्म 38) की फ़ोटो लें। मियाद की तारीख़ लिखें, उसके पास वाली जाँच की तारीख़ नहीं।",
    permit: "परमिट के हर पन्ने की, और ऑथराइज़ेशन हो तो उसकी भी फ़ोटो लें। वैधता की “To” वाली तारीख़ लिखें।",
    aadhaar:
      "मास्क्ड आधार की फ़ोटो भेजें, जिसमें पहले 8 अंक छिपे होते हैं। ई-आधार की PDF लॉक होती है, इसलिए उसका स्क्रीनशॉट भेजें।",
    licence:
      "लाइसेंस के आगे और पीछे की फ़ोटो लें। ट्रांसपोर्ट (TR) की तारीख़ छपी हो तो वही लिखें, वरना दूसरी तारीख़।",
    gst: "GST रजिस्ट्रेशन सर्टिफ़िकेट की PDF या उसके पहले पन्ने की फ़ोटो भेजें।",
    pan: "PAN कार्ड के आगे की फ़ोटो लें।",
  },
  numbers: {
    insurance: "पॉलिसी नंबर",
    fitness: "सर्टिफ़िकेट नंबर (ज़रूरी नहीं)",
    permit: "परमिट नंबर",
    aadhaar: "आधार नंबर",
    licence: "लाइसेंस नंबर",
    gst: "GSTIN",
    pan: "PAN नंबर",
  },
  bases: {
    as_per_fitness: "फ़िटनेस के अनुसार",
    permit_exempt: "परमिट से छूट (इलेक्ट्रिक)",
    new_vehicle: "नई गाड़ी, फ़िटनेस का कागज़ अभी नहीं",
  },
  basisHints: {
    as_per_fitness: "RC पर तारीख़ की जगह “As per Fitness” लिखा हो तो इसे चालू करें।",
    permit_exempt: "हम इसे RC से जाँचकर आख़िरी तारीख़ तय करेंगे।",
    new_vehicle: "हम इसे RC से जाँचकर आख़िरी तारीख़ तय करेंगे।",
  },
};
