html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;
  background: #d9dedc;
  color: #0b1f2e;
  font: 13px/1.5 Poppins-Regular, sans-serif;
}
#root {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: #f4f5f4;
}

#panel form {
  display: grid;
  gap: 12px;
  width: 168px;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
}
#panel fieldset {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
  border: 0;
}
#panel legend,
#panel p {
  margin: 0;
  padding: 0;
  color: #56646f;
}
:is(#panel, body > dialog) h2 {
  margin: 0;
  font: 15px Poppins-SemiBold, sans-serif;
}
:is(#panel, body > dialog) button {
  padding: 10px 12px;
  border: 1px solid #c5cdcb;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
input {
  accent-color: #0e7466;
}
:focus-visible {
  outline-color: #0e7466;
}
body > dialog {
  max-width: min(420px, 80vw);
  border: 0;
  border-radius: 12px;
  color: inherit;
}
#camera video {
  width: 100%;
  max-height: 60vh;
  margin-bottom: 8px;
  background: #0b1f2e;
}

/* A small window is the device itself. The panel folds into a tab at its top edge. */
@media (width < 1200px) {
  #panel {
    position: fixed;
    top: 0;
    left: 50%;
    translate: -50%;
  }
  #panel form {
    box-shadow: 0 2px 12px #0b1f2e44;
  }
  #panel summary {
    display: block;
    width: 44px;
    height: 12px;
    margin: auto;
    border-top: 3px solid #c5cdcb;
    cursor: pointer;
  }
  #panel #frames {
    display: none;
  }
}
@media (width >= 1200px) {
  #root {
    width: 390px;
    height: 844px;
    max-width: calc(100% - 272px);
    max-height: calc(100% - 32px);
    border-radius: 28px;
  }
  [data-frame='tablet'] #root {
    width: 1180px;
    height: 820px;
  }
  [data-frame='upright'] #root {
    width: 820px;
    height: 1180px;
  }
  #panel summary {
    display: none;
  }
}
input[type='date'] {
  flex: 1;
  padding: 12px;
  border: 1px solid #c5cdcb;
  border-radius: 8px;
  font: inherit;
}
