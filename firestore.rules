rules_version = '2';

// Whatever is not allowed here is denied. The functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // A deleted user's token stays valid for up to an hour, so the account is checked too.
    function isOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && get(/databases/$(database)/documents/users/$(userId)).data.deletedAt == null;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // A pattern counts characters as the app does, where size() counts an emoji twice.
    function isName(value, most) {
      return value is string && value.trim() != '' && value.matches('.{1,' + string(most) + '}');
    }

    function isShortText(value, most) {
      return value is string && value.size() <= most;
    }

    function isPhone(value) {
      return value is string && value.matches('[+][1-9][0-9]{2,14}');
    }

    function isSlug(value) {
      return value is string && value.matches('[0-9A-Za-z]{22}');
    }

    // A deleted contact or blocklist entry leaves this behind, so that other devices learn of it.
    function isTombstone(data) {
      return hasExactly(data, ['deleted', 'updatedAt']) && data.deleted == true;
    }

    // The server's time lets a device ask only for what changed. A delete beats any later edit.
    function isSyncedWrite(id, data) {
      return id.size() <= 64
        && data.updatedAt == request.time
        && (resource == null || !('deleted' in resource.data));
    }

    function isContact(userId, id, data) {
      return hasExactly(data, ['id', 'userId', 'name', 'phoneE164', 'postDial', 'roomSlug', 'favourite', 'updatedAt'])
        && data.id == id
        && data.userId == userId
        && isName(data.name, 80)
        && (data.phoneE164 == null || isPhone(data.phoneE164))
        && data.postDial.matches('[0-9*#,;]{0,200}')
        && (data.roomSlug == null || isSlug(data.roomSlug))
        && (data.phoneE164 != null || data.roomSlug != null)
        && data.favourite is bool;
    }

    function isBlockEntry(userId, id, data) {
      return hasExactly(data, ['id', 'userId', 'phoneE164', 'blockedUserId', 'blockedName', 'createdAt', 'updatedAt'])
        && data.id == id
        && data.userId == userId
        && data.createdAt is int
        && (
          (isPhone(data.phoneE164) && data.blockedUserId == null && data.blockedName == null)
          || (data.phoneE164 == null && isShortText(data.blockedUserId, 128) && isShortText(data.blockedName, 254))
        );
    }

    function isSettings(userId, data) {
      return hasExactly(data, ['userId', 'displayName', 'dialTones', 'haptics', 'speakerDefault', 'openKeypad', 'browserAnswer', 'updatedAt'])
        && data.userId == userId
        && isName(data.displayName, 40)
        && data.dialTones is bool
        && data.haptics is bool
        && data.speakerDefault is bool
        && data.openKeypad is bool
        && data.browserAnswer is bool;
    }

    function isDeviceToken(userId, data) {
      return hasExactly(data, ['userId', 'platform', 'voipToken', 'pushToken'])
        && data.userId == userId
        && isShortText(data.platform, 16)
        && isShortText(data.voipToken, 4096)
        && isShortText(data.pushToken, 4096);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      match /{kind}/{id} {
        allow read: if isOwner(userId)
          && kind in ['credit', 'ledger', 'calls', 'numbers', 'voicemails', 'texts', 'textThreads'];
      }

      match /settings/{id} {
        allow read: if isOwner(userId);
        allow update: if isOwner(userId)
          && isSyncedWrite(id, request.resource.data)
          && isSettings(userId, request.resource.data);
      }

      match /contacts/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isSyncedWrite(id, request.resource.data)
          && (isTombstone(request.resource.data) || isContact(userId, id, request.resource.data));
      }

      match /blocklist/{id} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && isSyncedWrite(id, request.resource.data)
          && (isTombstone(request.resource.data) || isBlockEntry(userId, id, request.resource.data));
      }

      match /deviceTokens/{id} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && id.size() <= 64
          && isDeviceToken(userId, request.resource.data);
      }
    }

    match /rooms/{slug} {
      allow read: if isOwner(resource.data.ownerId);
    }

    // Knowing a mailbox's id is the key to it. Mailboxes themselves cannot be read or listed.
    match /mailboxes/{mailboxId}/signals/{id} {
      allow read: if get(/databases/$(database)/documents/mailboxes/$(mailboxId)).data.expiresAt > request.time;
    }
  }
}
