// The rules of "Status" in docs/papers.md, evaluated a day at a time. It imports no product code.

const VEHICLE_KINDS = ["rc", "insurance", "fitness", "permit"];

function shiftDay(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

export class StandingModel {
  /** `storedVersions` are approved or undecided, and the partner is verified. */
  constructor(partnerId, vehicleIds, storedVersions, today) {
    Object.assign(this, { partnerId, vehicleIds, today });
    // The order must not depend on the random ids, so that a seed always selects the same versions.
    this.versions = [partnerId, ...vehicleIds]
      .flatMap((ownerId) =>
        storedVersions
          .filter((version) => version.ownerId === ownerId)
          .sort((left, right) => left.createdAt - right.createdAt),
      )
      .map((version) => ({
        ...version,
        state: version.status === "approved" ? "approved" : "waiting",
      }));
    this.isPartnerVerified = true;
    this.everVerifiedIds = new Set();
    this.statuses = Object.fromEntries(vehicleIds.map((id) => [id, this.getStatus(id)]));
    this.notices = [];
    this.update();
  }

  setToday(today) {
    this.today = today;
    this.update();
  }

  addVersion(fields) {
    for (const version of this.listVersions(fields.ownerId, fields.kind)) {
      if (version.state === "waiting") version.state = "superseded";
    }
    const version = { ...fields, state: "waiting" };
    this.versions.push(version);
    this.update();
    return version;
  }

  /** Returns `ok`, or the error code that the server must refuse the decision with. */
  decideVersion(version, outcome) {
    const isPartnerDocument = version.ownerId === this.partnerId;
    if (!isPartnerDocument && this.hasMissingDocument(version.ownerId)) return "document_changed";
    if (outcome === "approved" && this.hasEnded(version)) return "document_expired";
    version.state = outcome;
    if (
      outcome === "revoked" &&
      isPartnerDocument &&
      !this.isCovered(this.partnerId, version.kind)
    ) {
      this.isPartnerVerified = false;
    }
    this.update();
    return "ok";
  }

  listVersions(ownerId, kind) {
    return this.versions.filter((version) => version.ownerId === ownerId && version.kind === kind);
  }

  listApprovals(ownerId, kind) {
    return this.listVersions(ownerId, kind).filter(({ state }) => state === "approved");
  }

  hasEnded({ expiryDate }) {
    return expiryDate !== null && expiryDate < this.today;
  }

  hasMissingDocument(vehicleId) {
    return VEHICLE_KINDS.some((kind) => this.listVersions(vehicleId, kind).length === 0);
  }

  isCovered(ownerId, kind, day = this.today) {
    return this.listApprovals(ownerId, kind).some(
      ({ validFrom, expiryDate }) => (validFrom ?? day) <= day && day <= (expiryDate ?? day),
    );
  }

  getStatus(vehicleId) {
    const uncoveredKinds = VEHICLE_KINDS.filter((kind) => !this.isCovered(vehicleId, kind));
    if (uncoveredKinds.length === 0 && this.isPartnerVerified) return "verified";
    const hasLapsed = uncoveredKinds.some((kind) =>
      this.listApprovals(vehicleId, kind).some((version) => this.hasEnded(version)),
    );
    if (this.everVerifiedIds.has(vehicleId) || hasLapsed) return "suspended";
    return this.hasMissingDocument(vehicleId) ? "draft" : "under_review";
  }

  addDueWarning(ownerId, kind) {
    if (!this.isCovered(ownerId, kind)) return;
    let daysLeft = 0;
    while (daysLeft <= 30 && this.isCovered(ownerId, kind, shiftDay(this.today, daysLeft + 1))) {
      daysLeft += 1;
    }
    const code = daysLeft <= 7 ? "final_warning" : "early_warning";
    const notice = `${code} ${ownerId} ${kind} ${shiftDay(this.today, daysLeft)}`;
    if (daysLeft <= 30 && !this.notices.includes(notice)) this.notices.push(notice);
  }

  update() {
    this.isPartnerVerified ||= ["aadhaar", "licence", "pan"].every((kind) =>
      this.isCovered(this.partnerId, kind),
    );
    this.addDueWarning(this.partnerId, "licence");
    for (const id of this.vehicleIds) {
      const status = this.getStatus(id);
      if (status !== this.statuses[id] && ["verified", "suspended"].includes(status)) {
        this.notices.push(`vehicle_${status} ${id}`);
      }
      if (status === "verified") this.everVerifiedIds.add(id);
      this.statuses[id] = status;
      for (const kind of VEHICLE_KINDS) this.addDueWarning(id, kind);
    }
  }
}
