<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <group android:translateX="-22" android:translateY="-22">
    <path
      android:pathData="M32,58L62,28M46,80L76,50"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="8" />
    <path android:fillColor="#FFFFFF" android:pathData="M48,54a6,6 0,1 0,12 0a6,6 0,1 0,-12 0z" />
  </group>
</vector>
