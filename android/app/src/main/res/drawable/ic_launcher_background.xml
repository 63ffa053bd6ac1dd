<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="#2B8236"
        android:startColor="#0F4A24" />
</shape>
