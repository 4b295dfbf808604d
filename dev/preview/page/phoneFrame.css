.phone-stage {
  display: flex;
  flex: none;
  align-items: center;
}

.phone-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px #343a4d,
    0 30px 90px rgb(0 0 0 / 60%);
}

.phone-screen iframe {
  flex: 1;
  min-height: 0;
  border: 0;
}

.phone-status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 32px;
  pointer-events: none;
}

.phone-status-bar :first-child {
  flex: 1;
}

.phone-microphone-dot {
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: #ff9f0a;
}

.phone-battery {
  width: 18px;
  height: 7px;
  padding: 1.5px;
  border: 1px solid rgb(255 255 255 / 55%);
  border-radius: 4px;
  background: #fff content-box;
}

.phone-home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: rgb(255 255 255 / 45%);
  pointer-events: none;
}

.phone-keyboard {
  display: grid;
  place-items: center;
  background: #2b2d33;
  color: var(--soft-text);
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 90px 14px 48px;
  background: linear-gradient(#10142b, #000);
}

.lock-screen time {
  margin-bottom: auto;
  font:
    64px/80px Manrope_300Light,
    sans-serif;
  text-align: center;
}

.lock-screen-card {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 18px;
  border-radius: 22px;
  background: rgb(255 255 255 / 12%);
}

.lock-screen-card strong {
  display: block;
  font-size: 16px;
}

.lock-screen > button {
  align-self: center;
  margin-top: 24px;
}
