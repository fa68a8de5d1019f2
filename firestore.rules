rules_version = '2';

// docs/access-rules.md explains these rules. A path without a rule is reserved for the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Value types. Each collection's checks mirror its schema in schemas/.

    // size() counts an emoji twice and the schemas once, so a longer text is counted again.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.size() >= minLength
        && (value.size() <= maxLength || value.replace('(?s).', 'x').size() <= maxLength);
    }
    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }
    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }
    function isId(value) {
      return value.matches('[a-z0-9-]{1,100}');
    }
    function isOptionalId(value) {
      return value == null || isId(value);
    }
    function isOptionalTime(value) {
      return value == null || value is int;
    }
    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }
    function isColor(value) {
      return value.matches('#[0-9A-Fa-f]{6}');
    }
    function isNotes(value) {
      return isText(value, 0, 5000);
    }
    function hasMatchFormat(data) {
      return isInteger(data.playersPerSide, 3, 11)
        && isInteger(data.periodCount, 1, 4)
        && isInteger(data.periodMinutes, 5, 60);
    }

    // Rejects any other field. A missing field fails the check that reads it.
    function hasFields(data, fieldNames) {
      return data.keys().hasOnly(fieldNames.concat([
          'id', 'createdBy', 'ownerId', 'deletedAt', 'creationVersion', 'fieldVersions',
          'seenVersions', 'revision', 'purgedAt', 'updatedAt']))
        && isId(data.id)
        && isOptionalTime(data.deletedAt)
        && data.creationVersion.time is int
        && isText(data.creationVersion.deviceId, 1, 64)
        && data.fieldVersions.keys().hasOnly(fieldNames.concat(['deletedAt']))
        && data.seenVersions is map
        && data.purgedAt == null
        && data.updatedAt == request.time;
    }

    function isValidFolder(data) {
      return hasFields(data, ['parentId', 'name', 'sortIndex'])
        && isOptionalId(data.parentId)
        && isText(data.name, 1, 60)
        && data.sortIndex is int;
    }
    function isValidTactic(data) {
      return hasFields(data, ['folderId', 'name', 'type', 'pitch', 'markings', 'tags', 'notes',
          'homeColor', 'awayColor', 'board', 'conflictOf'])
        && isOptionalId(data.folderId)
        && isText(data.name, 1, 80)
        && data.type in ['exercise', 'setPiece', 'formation', 'lineup', 'strategy', 'matchTactic']
        && data.pitch in ['full', 'half', 'third']
        && data.markings in ['11v11', '9v9', '7v7', '5v5', 'plain']
        && isList(data.tags, 20)
        && isNotes(data.notes)
        && isColor(data.homeColor)
        && isColor(data.awayColor)
        && isText(data.board, 0, 400000)
        && isOptionalId(data.conflictOf);
    }
    function isValidSession(data) {
      return hasFields(data, ['teamId', 'eventId', 'title', 'date', 'plannedMinutes', 'notes',
          'blocks', 'conflictOf'])
        && isOptionalId(data.teamId)
        && isOptionalId(data.eventId)
        && isText(data.title, 1, 80)
        && isDate(data.date)
        && isInteger(data.plannedMinutes, 5, 480)
        && isNotes(data.notes)
        && isList(data.blocks, 30)
        && isOptionalId(data.conflictOf);
    }
    function isValidTeam(data) {
      return hasFields(data, ['teamId', 'name', 'ageGroup', 'level', 'kitColor', 'playersPerSide',
          'periodCount', 'periodMinutes'])
        && data.teamId == data.id
        && isText(data.name, 1, 80)
        && isText(data.ageGroup, 0, 30)
        && isText(data.level, 0, 40)
        && isColor(data.kitColor)
        && hasMatchFormat(data);
    }
    function isValidPlayer(data) {
      return hasFields(data, ['teamId', 'firstName', 'lastName', 'number', 'position', 'archivedAt'])
        && isId(data.teamId)
        && isText(data.firstName, 0, 80)
        && isText(data.lastName, 0, 80)
        && (data.number == null || isInteger(data.number, 0, 99))
        && isText(data.position, 0, 40)
        && isOptionalTime(data.archivedAt);
    }
    function isValidPlayerDetails(data) {
      return hasFields(data, ['teamId', 'birthDate'])
        && isId(data.teamId)
        && (data.birthDate == null || isDate(data.birthDate));
    }
    function isValidContact(data) {
      return hasFields(data, ['teamId', 'playerId', 'name', 'relation', 'email', 'phone',
          'invitedAt'])
        && isId(data.teamId)
        && isId(data.playerId)
        && isText(data.name, 1, 80)
        && isText(data.relation, 0, 40)
        && (data.email == null || isText(data.email, 3, 254))
        && (data.phone == null || isText(data.phone, 1, 30))
        && isOptionalTime(data.invitedAt);
    }
    function isValidReport(data) {
      return hasFields(data, ['teamId', 'playerId', 'type', 'date', 'evaluation', 'text',
          'authorId', 'authorName', 'conflictOf'])
        && isId(data.teamId)
        && isId(data.playerId)
        && data.type in ['match', 'training', 'season', 'general']
        && isDate(data.date)
        && isInteger(data.evaluation, 1, 5)
        && isNotes(data.text)
        && isText(data.authorId, 1, 128)
        && isText(data.authorName, 1, 80)
        && isOptionalId(data.conflictOf);
    }
    function isValidEvent(data) {
      return hasFields(data, ['teamId', 'kind', 'title', 'start', 'end', 'meetingTime', 'isAllDay',
          'location', 'notes', 'isCancelled', 'seriesId', 'importUid'])
        && isId(data.teamId)
        && data.kind in ['training', 'match']
        && isText(data.title, 0, 80)
        && data.start is int
        && data.end is int
        && isOptionalTime(data.meetingTime)
        && data.isAllDay is bool
        && isText(data.location, 0, 200)
        && isNotes(data.notes)
        && data.isCancelled is bool
        && isOptionalId(data.seriesId)
        && (data.importUid == null || isText(data.importUid, 0, 500));
    }
    function isValidAttendance(data) {
      return hasFields(data, ['teamId', 'statusByPlayerId', 'markedAtByPlayerId'])
        && isId(data.teamId)
        && data.statusByPlayerId.values().hasOnly(['present', 'late', 'absent', 'excused'])
        && data.markedAtByPlayerId is map;
    }
    function isValidMatch(data) {
      return hasFields(data, ['teamId', 'opponent', 'competition', 'season', 'homeAway',
          'playersPerSide', 'periodCount', 'periodMinutes', 'formationTacticId', 'lineup',
          'positionIdByPlayerId', 'goalkeeperId', 'bench', 'planNotes', 'planTacticIds',
          'reviewNotes', 'reviewTacticIds'])
        && isId(data.teamId)
        && isText(data.opponent, 1, 80)
        && isText(data.competition, 0, 80)
        && isText(data.season, 0, 30)
        && data.homeAway in ['home', 'away']
        && hasMatchFormat(data)
        && isOptionalId(data.formationTacticId)
        && isList(data.lineup, 11)
        && data.positionIdByPlayerId is map
        && isOptionalId(data.goalkeeperId)
        && isList(data.bench, 100)
        && isNotes(data.planNotes)
        && isList(data.planTacticIds, 20)
        && isNotes(data.reviewNotes)
        && isList(data.reviewTacticIds, 20);
    }
    function isValidStat(data) {
      return hasFields(data, ['teamId', 'matchId', 'type', 'period', 'elapsedSeconds', 'recordedAt',
          'playerId', 'assistPlayerId', 'incomingPlayerId', 'isOwnGoal', 'isScored', 'groupId',
          'lineup', 'bench', 'goalkeeperId'])
        && isId(data.teamId)
        && isId(data.matchId)
        && data.type in ['goal', 'goalAgainst', 'shot', 'shotOnTarget', 'save', 'tackle', 'foul',
          'yellowCard', 'redCard', 'substitution', 'goalkeeperChange', 'shootoutKick',
          'shootoutKickAgainst', 'periodStart', 'periodEnd', 'clockPause', 'clockResume',
          'clockAdjustment', 'matchEnd', 'matchReopen']
        && (data.period == null || isInteger(data.period, 1, 9))
        && (data.elapsedSeconds == null || isInteger(data.elapsedSeconds, 0, 7800))
        && data.recordedAt is int
        && isOptionalId(data.playerId)
        && isOptionalId(data.assistPlayerId)
        && isOptionalId(data.incomingPlayerId)
        && data.isOwnGoal is bool
        && data.isScored is bool
        && isOptionalId(data.groupId)
        && (data.lineup == null || isList(data.lineup, 11))
        && (data.bench == null || isList(data.bench, 100))
        && isOptionalId(data.goalkeeperId);
    }

    // Ownership and revisions.

    function isNewOriginal(documentId) {
      let data = request.resource.data;
      return resource == null
        && documentId == data.id
        && isUser(data.ownerId)
        && data.createdBy == data.ownerId
        && data.revision == 1;
    }
    function hasSameFields(data, otherData, fieldNames) {
      return !data.diff(otherData).affectedKeys().hasAny(fieldNames);
    }
    function isOwnersUpdate(immutableFieldNames) {
      return resource != null
        && isUser(resource.data.ownerId)
        && request.resource.data.revision == resource.data.revision + 1
        && hasSameFields(request.resource.data, resource.data,
          immutableFieldNames.concat(['id', 'createdBy', 'ownerId', 'purgedAt']));
    }

    match /workspaces/{workspaceId} {
      // Fails, and so denies the request, for a user who is signed out or not a member.
      function getMember() {
        return get(/databases/$(database)/documents/workspaces/$(workspaceId)/members/$(request.auth.uid)).data;
      }
      function isMember() {
        return getMember().role in ['admin', 'coach', 'scorer'];
      }
      function isStaff() {
        return getMember().role in ['admin', 'coach'];
      }
      // Takes `data` rather than its teamId, so that an admin's query needs no team filter.
      function canAccessTeam(data) {
        let member = getMember();
        return member.role == 'admin' || data.teamId in member.teamIds;
      }
      function canManageTeam(data) {
        return isStaff() && canAccessTeam(data);
      }

      function isNewReplica(collection, documentId, immutableFieldNames) {
        let data = request.resource.data;
        return resource == null
          && isUser(data.ownerId)
          && documentId == data.id + '_' + data.ownerId
          && data.createdBy != data.ownerId
          && data.revision == 1
          && hasSameFields(
            data,
            get(/databases/$(database)/documents/workspaces/$(workspaceId)/$(collection)/$(data.id)).data,
            immutableFieldNames.concat(['createdBy', 'purgedAt']));
      }
      function canWriteTeamRecord(collection, documentId, immutableFieldNames) {
        return canManageTeam(request.resource.data)
          && (isNewOriginal(documentId)
            || isOwnersUpdate(immutableFieldNames)
            || isNewReplica(collection, documentId, immutableFieldNames));
      }

      allow get: if isMember();

      match /members/{userId} {
        // A removed member reads their missing document to learn of the removal.
        allow get: if isUser(userId);
        allow read: if isStaff();
      }

      // After a refused write, a device checks whether the document exists.
      match /{collection}/{documentId} {
        allow get: if resource == null && isMember()
          && collection in ['teams', 'players', 'playerDetails', 'contacts', 'reports', 'events',
            'attendance', 'matches', 'sessions', 'stats'];
      }

      match /folders/{documentId} {
        allow read: if isStaff();
        allow create, update: if isStaff()
          && (isNewOriginal(documentId) || isOwnersUpdate([]))
          && isValidFolder(request.resource.data);
      }

      match /tactics/{documentId} {
        allow read: if isStaff();
        allow create, update: if isStaff()
          && (isNewOriginal(documentId) || isOwnersUpdate([]))
          && isValidTactic(request.resource.data);
      }

      match /sessions/{documentId} {
        allow read: if isStaff() && (canAccessTeam(resource.data) || isUser(resource.data.ownerId));
        allow create, update: if isStaff()
          && (request.resource.data.teamId == null || canAccessTeam(request.resource.data))
          && (isNewOriginal(documentId) || isOwnersUpdate([]))
          && isValidSession(request.resource.data);
      }

      match /reports/{documentId} {
        // An admin's conflict copy of a transferred report keeps that report's author.
        function hasRightAuthor(data) {
          return isUser(data.authorId) || (getMember().role == 'admin' && hasSameFields(
            data,
            get(/databases/$(database)/documents/workspaces/$(workspaceId)/reports/$(data.conflictOf)).data,
            ['ownerId', 'authorId', 'authorName']));
        }
        allow read: if canManageTeam(resource.data);
        allow create, update: if canManageTeam(request.resource.data)
          && ((isNewOriginal(documentId) && hasRightAuthor(request.resource.data))
            || isOwnersUpdate(['teamId', 'authorId', 'authorName']))
          && isValidReport(request.resource.data);
      }

      match /teams/{documentId} {
        // Otherwise a coach could register the id of an admin's team, and so be assigned to it.
        function isRegistered(teamId) {
          return teamId in getMember().teamIds
            || exists(/databases/$(database)/documents/workspaces/$(workspaceId)/teamRegistrations/$(teamId));
        }
        allow read: if canAccessTeam(resource.data);
        allow create, update: if canWriteTeamRecord('teams', documentId, ['teamId'])
          && (!isNewOriginal(documentId) || isRegistered(documentId))
          && isValidTeam(request.resource.data);
      }

      match /players/{documentId} {
        allow read: if canAccessTeam(resource.data);
        allow create, update: if canWriteTeamRecord('players', documentId, ['teamId'])
          && isValidPlayer(request.resource.data);
      }

      match /playerDetails/{documentId} {
        allow read: if canManageTeam(resource.data);
        allow create, update: if canWriteTeamRecord('playerDetails', documentId, ['teamId'])
          && isValidPlayerDetails(request.resource.data);
      }

      match /contacts/{documentId} {
        allow read: if canManageTeam(resource.data);
        allow create, update: if canWriteTeamRecord('contacts', documentId, ['teamId'])
          && isValidContact(request.resource.data);
      }

      match /events/{documentId} {
        allow read: if canAccessTeam(resource.data);
        allow create, update: if canWriteTeamRecord('events', documentId, ['teamId'])
          && isValidEvent(request.resource.data);
      }

      match /attendance/{documentId} {
        allow read: if canManageTeam(resource.data);
        allow create, update: if canWriteTeamRecord('attendance', documentId, ['teamId'])
          && isValidAttendance(request.resource.data);
      }

      match /matches/{documentId} {
        allow read: if canAccessTeam(resource.data);
        allow create, update: if canWriteTeamRecord('matches', documentId, ['teamId'])
          && isValidMatch(request.resource.data);
      }

      match /stats/{documentId} {
        function canScorerWrite(data, immutableFieldNames) {
          return canAccessTeam(data)
            && isUser(data.createdBy)
            && ((isNewOriginal(documentId) && data.type != 'matchReopen')
              || (isOwnersUpdate(immutableFieldNames) && data.type != 'matchEnd'));
        }
        function canWriteStat(immutableFieldNames) {
          return isStaff()
            ? canWriteTeamRecord('stats', documentId, immutableFieldNames)
            : canScorerWrite(request.resource.data, immutableFieldNames);
        }
        allow read: if canAccessTeam(resource.data);
        allow create, update: if canWriteStat(['teamId', 'matchId', 'type'])
          && isValidStat(request.resource.data);
      }
    }

    match /entitlements/{userId} {
      allow get: if isUser(userId);
    }

    // A media file is stored as chunks, because a document holds at most 1 MiB.
    match /media/{chunkId} {
      function isValidChunk(data) {
        return data.keys().hasOnly(['ownerId', 'mediaId', 'index', 'chunkCount', 'name', 'mimeType',
            'bytes', 'createdAt'])
          && isId(data.mediaId)
          && isInteger(data.chunkCount, 1, 8)
          && isInteger(data.index, 0, data.chunkCount - 1)
          && chunkId == data.ownerId + '_' + data.mediaId + '_' + string(data.index)
          && isText(data.name, 0, 255)
          && data.mimeType == 'application/pdf'
          && data.bytes is bytes
          && data.bytes.size() <= 500000
          && data.createdAt == request.time;
      }
      allow read: if isUser(resource.data.ownerId);
      allow create: if isUser(request.resource.data.ownerId) && isValidChunk(request.resource.data);
      allow delete: if request.auth != null && (resource == null || isUser(resource.data.ownerId));
    }
  }
}
