.paper {
  display: none;
}
@page {
  margin: 16mm;
}
@media print {
  html {
    font-size: 10.5pt;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body > * {
    padding-inline: 0;
  }
  main {
    display: block;
  }
  main > * {
    margin-bottom: 10px;
  }
  h2 {
    break-after: avoid;
  }
  .card {
    box-shadow: none;
  }
  .button,
  .bar,
  #news,
  video,
  details.card,
  .screen {
    display: none;
  }
  .paper {
    display: grid;
  }
}
