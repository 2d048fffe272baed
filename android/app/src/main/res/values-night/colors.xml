<resources>
  <color name="background">#0B1120</color>
  <color name="primary">#2DD4BF</color>
  <color name="text">#F1F5F9</color>
</resources>
