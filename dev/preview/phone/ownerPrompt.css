.owner-prompt {
  position: fixed;
  inset: 0;
  z-index: 2;
  display: grid;
  place-items: center;
  background: #0006;
  > div {
    display: grid;
    width: 260px;
    padding-top: 20px;
    border-radius: 16px;
    background: #f4f4f6;
    color: #1c1c1e;
    text-align: center;
  }
  p {
    margin: 4px 0 16px;
    font-size: 13px;
  }
  button {
    height: 46px;
    border: 0;
    border-top: 1px solid #d1d1d6;
    background: none;
    color: #0059c8;
    font: inherit;
    cursor: pointer;
  }
}
