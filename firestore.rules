rules_version = '2';

// Clients read what is listed here and write only their own settings. Cloud Functions write everything else through
// the Admin SDK, which bypasses these rules. A collection without a match block is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // An ID token keeps its claim for up to an hour after a demotion, so the role field must agree with it.
    function isModerator() {
      return isSignedIn()
        && request.auth.token.get('role', null) == 'moderator'
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.role == 'moderator';
    }

    match /users/{uid} {
      // The limits are those of functions/src/domain/users.js; tests/rules/users.test.js keeps the two equal.
      function isValidDisplayName(displayName) {
        return displayName is string
          && displayName.matches('[^\\p{Cc}\\x{061C}\\x{200E}\\x{200F}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]{2,30}')
          && displayName.matches('.*[\\p{L}\\p{N}].*')
          && displayName == displayName.trim();
      }

      function isValidAlertRadius(radiusM) {
        return radiusM is int && radiusM >= 100 && radiusM <= 2000;
      }

      function areValidAlertCategories(categories) {
        return categories is list
          && categories.size() == categories.toSet().size()
          && categories.hasOnly([
            'pothole_crack', 'traffic_light', 'accident', 'construction', 'poor_lighting', 'flood_obstacle', 'other'
          ]);
      }

      // Any ISO 639 code is a valid language, so a new language needs no change here. Readers fall back to English.
      function areValidSettings(user, changedFields) {
        return changedFields.hasOnly([
            'displayName', 'language', 'alertRadiusM', 'audioAlerts', 'alertCategories', 'isLeaderboardAnonymous'
          ])
          && (!('displayName' in changedFields) || isValidDisplayName(user.displayName))
          && (!('language' in changedFields) || user.language.matches('[a-z]{2,3}'))
          && (!('alertRadiusM' in changedFields) || isValidAlertRadius(user.alertRadiusM))
          && (!('audioAlerts' in changedFields) || user.audioAlerts is bool)
          && (!('alertCategories' in changedFields) || areValidAlertCategories(user.alertCategories))
          && (!('isLeaderboardAnonymous' in changedFields) || user.isLeaderboardAnonymous is bool);
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && areValidSettings(request.resource.data, request.resource.data.diff(resource.data).affectedKeys());
    }

    match /reports/{reportId} {
      // The listener of a deleted report receives a missing document instead of an error.
      allow get: if isSignedIn() && resource == null;
      allow read: if isUser(resource.data.authorId) || isModerator();
    }

    match /publicReports/{reportId} {
      allow get: if true;
      allow list: if request.query.limit <= 200;
    }

    match /heatmapTiles/{tileId} {
      allow read: if true;
    }

    match /votes/{voteId} {
      // The id is `reportId_userId` or `reportId_userId_flag`, so a user can also learn that they have not voted.
      allow get: if isUser(voteId.split('_')[1]);
      allow list: if isUser(resource.data.userId);
    }

    match /pointsEntries/{entryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /redemptions/{redemptionId} {
      allow read: if isUser(resource.data.userId);
    }

    match /coupons/{couponId} {
      allow read: if (isSignedIn() && resource.data.active == true) || isModerator();
    }
  }
}
