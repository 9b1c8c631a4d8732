rules_version = '2';

// A collection without a rule here is server-only. Staff work through functions, not Firestore.
service cloud.firestore {
  match /databases/{database}/documents {
    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isCaller(accountId) {
      return request.auth != null && request.auth.uid == accountId;
    }

    // Roles come from the server-written account, so a removal or deletion applies at once.
    function isPartner(partnerId) {
      return isCaller(partnerId) && getRecord('accounts', request.auth.uid).role == 'partner';
    }

    // True for the partner and for a driver who is in that partner's fleet now.
    function isFleetMember(accountId, partnerId) {
      return isCaller(accountId) && getRecord('accounts', request.auth.uid).partnerId == partnerId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength && value.trim().size() > 0;
    }

    function matchesPattern(value, pattern) {
      return value is string && value.matches(pattern);
    }

    match /accounts/{accountId} {
      allow get: if isCaller(accountId);
    }

    match /partners/{partnerId} {
      function isValidProfile(partner) {
        return isText(partner.name, 120)
          && (partner.type == 'fleet' ? isText(partner.businessName, 120) : partner.businessName == null)
          && isText(partner.city, 120)
          && matchesPattern(partner.state, 'A[NPRS]|BR|C[GH]|D[DL]|G[AJ]|H[PR]|J[HK]|K[AL]|L[AD]|M[HLNPZ]|NL|OD|P[BY]|RJ|SK|T[GNR]|U[KP]|WB')
          && (partner.upiId == null || matchesPattern(partner.upiId, '[a-z0-9._-]{1,100}@[a-z][a-z0-9.]{1,49}'))
          && partner.language in ['en', 'hi'];
      }

      allow get: if isPartner(partnerId);
      allow update: if isPartner(partnerId)
        && changesOnly(['name', 'businessName', 'city', 'state', 'upiId', 'language'])
        && isValidProfile(request.resource.data);
    }

    match /vehicleCounts/{partnerId} {
      allow get: if isPartner(partnerId);
    }

    match /drivers/{driverKey} {
      allow read: if isPartner(resource.data.partnerId);
    }

    match /vehicles/{vehicleId} {
      allow read: if isPartner(resource.data.partnerId);
    }

    match /documents/{documentId} {
      allow read: if isPartner(resource.data.partnerId);
    }

    // An offer exists only once its fares are saved.
    match /serviceOffers/{offerId} {
      allow read: if isPartner(resource.data.partnerId);
      allow update: if isPartner(resource.data.partnerId)
        && changesOnly(['enabled'])
        && request.resource.data.enabled is bool
        && (!request.resource.data.enabled || getRecord('vehicles', resource.data.vehicleId).status == 'verified');
    }

    match /marketRanges/{rangeId} {
      allow read: if request.auth != null && isPartner(request.auth.uid);
    }

    match /bookings/{bookingId} {
      allow read: if isPartner(resource.data.partnerId)
        || isFleetMember(resource.data.driverId, resource.data.partnerId);
    }

    match /notifications/{notificationId} {
      allow read: if isFleetMember(resource.data.recipientId, resource.data.partnerId);
      allow update: if isFleetMember(resource.data.recipientId, resource.data.partnerId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /supportTickets/{ticketId} {
      function isOwnUnusedPhoto(file) {
        return file.partnerId == request.auth.uid
          && file.kind == 'ticket'
          && file.missingChunkIndexes.size() == 0
          && file.usedBy == null
          && !file.isErasing;
      }

      function isValidTicket(ticket) {
        return ticket.keys().hasOnly(['id', 'partnerId', 'topic', 'text', 'photoKey', 'disputedPlate', 'status', 'answer', 'createdAt'])
          && ticket.id == ticketId
          && matchesPattern(ticketId, '[A-Za-z0-9-]{1,100}')
          && ticket.topic in ['onboarding', 'documents', 'booking', 'other']
          && isText(ticket.text, 2000)
          && (ticket.photoKey == null
            || (matchesPattern(ticket.photoKey, '[A-Za-z0-9-]{1,100}[.]jpg') && isOwnUnusedPhoto(getRecord('files', ticket.photoKey))))
          && (ticket.disputedPlate == null || matchesPattern(ticket.disputedPlate, '[A-Z]{2}[0-9]{2}[A-Z]{0,3}[0-9]{4}'))
          && ticket.status == 'open'
          && ticket.answer == null
          && ticket.createdAt is int;
      }

      allow read: if isPartner(resource.data.partnerId);
      allow create: if isPartner(request.resource.data.partnerId) && isValidTicket(request.resource.data);
    }
  }
}
