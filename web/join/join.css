@import '../shared/page.css';

/* Room for two lines, so that the owner's name arriving does not move the form under a finger. */
.invitation {
  align-content: center;
  min-height: 6.25rem;
}

.self-preview {
  background: var(--call-tile);
  border-radius: 16px;
  color: var(--call-text);
  display: grid;
  height: min(24vh, 270px);
  overflow: hidden;
  place-items: center;
  position: relative;
}

video,
.no-picture {
  height: 100%;
  inset: 0;
  object-fit: cover;
  position: absolute;
  width: 100%;
}

video.screen {
  object-fit: contain;
}

video.mirrored {
  scale: -1 1;
}

video.self {
  border: 2px solid var(--call-text);
  border-radius: 12px;
  height: min(160px, 18vh);
  inset: 16px 16px auto auto;
  width: min(120px, 13.5vh);
}

ul {
  list-style: none;
  padding: 0;
}

.unseen {
  clip-path: inset(50%);
  height: 1px;
  overflow: hidden;
  position: absolute;
  width: 1px;
}

.stage-and-panel {
  display: flex;
  flex: 1;
  min-height: 200px;
  position: relative;
}

.stage {
  flex: 1;
  position: relative;
}

.tiles,
.waiting {
  display: grid;
  inset: 0;
  position: absolute;
}

.tiles {
  gap: 8px;
  grid: auto-flow 1fr / repeat(var(--columns), 1fr);
  padding: 8px 8px 0;
}

.tile {
  background: var(--call-tile);
  border-radius: 16px;
  overflow: hidden;
  position: relative;
}

.tile.speaking::after {
  border: 4px solid var(--call-speaking);
  border-radius: inherit;
  content: '';
  inset: 0;
  position: absolute;
}

.no-picture {
  background: var(--call-tile);
  display: grid;
}

.no-picture,
.waiting {
  gap: 8px;
  justify-items: center;
  padding: 16px;
  place-content: safe center;
  text-align: center;
}

.waiting {
  overflow: auto;
}

.name-tag,
.announcement:not(:empty) {
  background: var(--call-scrim);
  border-radius: 12px;
  max-width: calc(100% - 16px);
  padding: 4px 12px;
  position: absolute;
}

.name-tag {
  align-items: center;
  display: flex;
  gap: 8px;
  inset: auto auto 8px 8px;
  white-space: nowrap;
}

.name-tag bdi {
  overflow: hidden;
  text-overflow: ellipsis;
}

.announcement {
  inset: 16px auto auto 16px;
}

.role {
  font-size: 1rem;
}

.panel .role {
  color: var(--call-supportingText);
}

.badge {
  background: var(--call-hangUp);
  border-radius: 14px;
  font-weight: 700;
  inset: -4px 4px auto auto;
  line-height: 28px;
  min-width: 28px;
  position: absolute;
}

.panel {
  background: var(--call-tile);
  display: flex;
  flex-direction: column;
  gap: 8px;
  inset: 0;
  padding: 16px;
  position: absolute;
}

.panel header,
.person,
.composer {
  align-items: center;
  display: flex;
  gap: 12px;
}

.panel header {
  justify-content: space-between;
}

.panel-content {
  align-content: start;
  display: grid;
  flex: 1 1 0;
  gap: 12px;
  overflow: auto;
}

.person .avatar {
  flex: none;
  font-size: 1.25rem;
}

.chat-line {
  background: var(--call-page);
  border-radius: 12px;
  display: grid;
  justify-self: start;
  padding: 8px 12px;
  white-space: pre-wrap;
}

.chat-line.own {
  justify-self: end;
}

.composer ::placeholder {
  color: var(--call-supportingText);
}

.composer .button {
  flex: none;
}

@media (min-width: 700px) {
  .panel {
    border-radius: 16px;
    margin: 8px 8px 0 0;
    position: static;
    width: 380px;
  }

  video.self {
    height: 135px;
    width: 180px;
  }
}
