@import '../shared/page.css';

.caller {
  display: grid;
  flex: 1;
  font-size: 1.5rem;
  gap: 8px;
  justify-items: center;
  padding: 16px;
  place-content: center;
  text-align: center;
}

.caller:has(.keypad) .avatar {
  display: none;
}

.keypad {
  display: grid;
  gap: 12px 24px;
  grid-template-columns: repeat(3, auto);
}

.controls {
  gap: 24px;
  padding-bottom: 32px;
}

.incoming .controls {
  gap: 96px;
}

.incoming .disc {
  height: 84px;
}
