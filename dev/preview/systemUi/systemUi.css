#system-ui {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: light-dark(#111827, #f9fafb);
  pointer-events: none;
}

#system-ui button {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
  pointer-events: auto;
}

.status-bar {
  padding: 18px 36px 0;
  font-size: 15px;
  font-weight: 700;
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.app-icon {
  width: 30px;
  padding: 5px;
  border-radius: 24%;
  background: #ddf8f4;
}

.banners {
  display: grid;
  gap: 8px;
  margin: 14px 10px;
  font-size: 14px;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border-radius: 20px;
  background: light-dark(#f4f5f6, #2b3137);
  box-shadow: 0 6px 24px #0004;
  text-align: left;
  overflow-wrap: anywhere;
}

.banner strong {
  display: block;
}

.home-screen {
  display: grid;
  place-items: center;
  z-index: -1;
  background: linear-gradient(light-dark(#9be8df, #123533), light-dark(#8dbdff, #162a45));
  pointer-events: auto;
}

.home-screen button {
  display: grid;
  gap: 6px;
  background: none;
}

.home-screen .app-icon {
  width: 52px;
  padding: 8px;
}
