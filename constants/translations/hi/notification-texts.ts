export const notificationTexts = {
  early_warning: "{{owner}}: {{kind, documentKind}} की आख़िरी तारीख़ {{date, day}} है। समय से रिन्यू करें।",
  final_warning:
    "{{owner}}: {{kind, documentKind}} की आख़िरी तारीख़ {{date, day}} है। काम न रुके, इसलिए अभी रिन्यू करें।",
  early_digest: "{{warningCount}} और कागज़ की तारीख़ 30 दिन के अंदर है। रिन्यू करें।",
  final_digest: "{{warningCount}} और कागज़ की तारीख़ पास है। 7 दिन के अंदर: {{finalWarningCount}}।",
  document_expired: "{{owner}}: {{kind, documentKind}} की मियाद {{date, day}} को ख़त्म हो गई।",
  licence_expired:
    "{{owner}} का ड्राइविंग लाइसेंस {{date, day}} को ख़त्म हो गया। रिन्यू होने तक कोई ट्रिप नहीं मिलेगी।",
  document_approved: "{{owner}}: {{kind, documentKind}} को मंज़ूरी मिल गई।",
  document_corrected: "{{owner}}: {{kind, documentKind}} को एक सुधार के साथ मंज़ूरी मिली। कृपया देख लें।",
  document_rejected:
    "{{owner}}: {{kind, documentKind}} को मंज़ूरी नहीं मिली। {{rejectCode, rejectCode}}।",
  document_revoked:
    "{{owner}}: {{kind, documentKind}} की मंज़ूरी वापस ले ली गई। {{rejectCode, rejectCode}}।",
  vehicle_verified: "{{owner}} सत्यापित है और बुकिंग ले सकती है।",
  vehicle_suspended: "{{owner}} पर रोक लगी है और उसे नई बुकिंग नहीं मिलेंगी। देखें क्या करना है।",
  partner_verified: "आपका सत्यापन हो गया।",
  partner_unverified:
    "आपका सत्यापन हट गया है, इसलिए आपकी गाड़ियों को नई बुकिंग नहीं मिलेंगी। अपना कागज़ दोबारा भेजें।",
  plate_lost: "{{plate, plate}} अब इस ऐप में आपके खाते में नहीं है। अगर यह आपकी है तो सहायता टीम को कॉल करें।",
  plate_reserved: "{{plate, plate}} अब आपके लिए रखी गई है। 14 दिन के अंदर गाड़ी सेव करें।",
  fares_removed:
    "{{plate, plate}} की श्रेणी बदल गई है, और पुराना किराया नई बाज़ार दर से बाहर है। किराया दोबारा तय करें।",
  request_received:
    "{{plate, plate}} के लिए {{startAt, dateTime}} की नई रिक्वेस्ट: {{amount, rupees}}।",
  request_expired:
    "{{plate, plate}} की {{startAt, dateTime}} वाली रिक्वेस्ट का समय बिना जवाब के निकल गया।",
  booking_cancelled: "{{plate, plate}} की {{startAt, dateTime}} वाली बुकिंग रद्द हो गई।",
  trip_assigned: "{{plate, plate}} में {{startAt, dateTime}} को आपकी ट्रिप है।",
  trip_unassigned: "{{plate, plate}} में {{startAt, dateTime}} की आपकी ट्रिप दूसरे ड्राइवर को दे दी गई।",
  trip_started: "{{plate, plate}} की ट्रिप शुरू हो गई।",
  trip_completed: "{{plate, plate}} की ट्रिप ख़त्म हुई। बिल {{amount, rupees}} है।",
  trip_flagged: "{{plate, plate}} की एक ट्रिप गड़बड़ी के साथ दर्ज हुई। कृपया देख लें।",
  payment_received: "{{plate, plate}} की ट्रिप के {{amount, rupees}} मिल गए।",
  driver_joined: "{{name}} अब आपके फ़्लीट में हैं।",
  driver_left: "{{name}} अब आपके फ़्लीट में नहीं हैं। उनकी ट्रिप के लिए दूसरा ड्राइवर चुनें।",
  ticket_answered: "सहायता टीम ने आपके टिकट का जवाब दिया है।",
};
